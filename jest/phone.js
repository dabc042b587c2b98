// What a test does to the phone from outside the app.
const { randomUUID } = require('node:crypto');
const { mkdirSync, writeFileSync } = require('node:fs');
const { pathToFileURL } = require('node:url');
const { setConnected } = require('@react-native-community/netinfo');
const { AppState } = require('react-native');
const { launchImageLibrary } = require('react-native-image-picker');
const { check, request } = require('react-native-permissions');

const { phoneFolder } = require('./phone-folder');

/** Each photo is `{ bytes, width?, height? }`; the next library pick gives them. */
function choosePhotos(photos) {
  mkdirSync(`${phoneFolder}/Caches`, { recursive: true });
  const assets = photos.map(({ bytes, width = 800, height = 600 }) => {
    const path = `${phoneFolder}/Caches/${randomUUID()}.jpg`;
    writeFileSync(path, bytes);
    return { uri: pathToFileURL(path).href, width, height };
  });
  launchImageLibrary.mockResolvedValueOnce({ assets });
  return assets;
}

/** How the person answers each request for the microphone or camera from now on. */
function answerPermissions(status) {
  check.mockResolvedValue('denied');
  request.mockResolvedValue(status);
}

function moveApp(state) {
  AppState.currentState = state;
  const { calls, results } = AppState.addEventListener.mock;
  calls.forEach(([event, listener], index) => {
    const wasRemoved = results[index].value.remove.mock.calls.length > 0;
    if (event === 'change' && !wasRemoved) {
      listener(state);
    }
  });
}

module.exports = { answerPermissions, choosePhotos, moveApp, setConnected };
