// The native halves of the compressor and the recorder; their JavaScript is real.
const { readFile, writeFile } = require('node:fs/promises');
const { fileURLToPath } = require('node:url');

const listeners = {};

const hybrids = {
  Compressor: {
    image_compress: jest.fn(uri => readFile(fileURLToPath(uri), 'base64')),
  },
  Sound: {
    listeners,
    startRecorder: jest.fn(path => writeFile(path, 'voice')),
    stopRecorder: jest.fn(async () => ''),
    startPlayer: jest.fn(async () => ''),
    pausePlayer: jest.fn(async () => ''),
    resumePlayer: jest.fn(async () => ''),
    stopPlayer: jest.fn(async () => ''),
    setSubscriptionDuration: () => {},
    addPlayBackListener: listener => (listeners.progress = listener),
    addPlaybackEndListener: listener => (listeners.end = listener),
    removePlayBackListener: () => delete listeners.progress,
    removePlaybackEndListener: () => delete listeners.end,
  },
};

module.exports = {
  NitroModules: { createHybridObject: name => hybrids[name] },
};
