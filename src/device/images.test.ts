import { existsSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { MAX_UPLOAD_BYTES } from '@hk-life-q/rules';
import { Platform } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';

import { answerPermissions, choosePhotos } from '../../jest/phone';
import { pickImages } from './images';
import * as lasting from './lasting-files';
import { appendFile, discardFile } from './local-files';

const read = ({ uri }) => readFileSync(fileURLToPath(uri), 'utf8');
const exists = ({ uri }) => existsSync(fileURLToPath(uri));

async function pickOne(bytes) {
  choosePhotos([{ bytes }]);
  return (await pickImages('library', 1)).images[0];
}

test('a photo comes back fitted to 1600 px, and the picker’s copy is removed', async () => {
  const [original] = choosePhotos([
    { bytes: 'lease', width: 2400, height: 3200 },
  ]);
  const { images } = await pickImages('library', 3);

  expect(images).toMatchObject([
    { type: 'image/jpeg', width: 1200, height: 1600, bytes: 5 },
  ]);
  expect(read(images[0])).toBe('lease');
  expect(exists(original)).toBe(false);
  expect(launchImageLibrary.mock.lastCall[0].selectionLimit).toBe(3);
});

test('bad files are refused one by one, and the surplus is counted', async () => {
  choosePhotos([
    { bytes: 'not an image', width: -1, height: -1 },
    { bytes: Buffer.alloc(MAX_UPLOAD_BYTES + 1) },
    { bytes: 'first' },
    { bytes: 'second' },
    { bytes: 'third' },
  ]);
  const { images, refused, surplus } = await pickImages('library', 2);

  expect(images.map(read)).toEqual(['first', 'second']);
  expect(refused).toEqual(['unreadable', 'too_large']);
  expect(surplus).toBe(1);
});

test('only iOS needs leave to use the camera', async () => {
  answerPermissions('blocked');
  expect(await pickImages('camera', 1)).toEqual({
    status: Platform.OS === 'ios' ? 'denied' : 'cancelled',
  });
});

test('a kept image outlives a restart and uploads, while a picked one is swept', async () => {
  const picked = await pickOne('receipt');
  await discardFile(await lasting.keepFile('amy', 'photo', picked));

  jest.resetModules();
  await require('./phone-paths').scratchPath('jpg');
  const kept = await require('./lasting-files').findKeptFile('amy', 'photo');
  const form = new FormData();
  appendFile(form, kept);

  expect(exists(picked)).toBe(false);
  expect(form.get('file').type).toBe('image/jpeg');
  expect(await form.get('file').text()).toBe('receipt');
});

test('each account has its own kept images', async () => {
  await lasting.keepFile('ben', 'one', await pickOne('old'));
  await lasting.keepFile('ben', 'one', await pickOne('new'));
  await lasting.keepFile('ben', 'two', await pickOne('gone'));
  await lasting.keepFile('cat', 'one', await pickOne('hers'));

  await lasting.removeKeptFile('ben', 'two');
  await lasting.wipeKeptFiles('cat');

  expect(await lasting.findKeptFile('ben', 'two')).toBeNull();
  expect(read(await lasting.findKeptFile('ben', 'one'))).toBe('new');
  expect(await lasting.findKeptFile('cat', 'one')).toBeNull();
});
