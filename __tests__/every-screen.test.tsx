import Clipboard from '@react-native-clipboard/clipboard';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import { prepareTour } from '../e2e/support/tour';
import { createInProcessChat } from '../jest/in-process-link';
import { answerPermissions, setConnected } from '../jest/phone';
import { find, press, type, withRunningApp } from '../jest/running-app';
import { roomsOf } from '../server/test/support/samples';

const app = withRunningApp();

/** As a link would, but with nothing underneath, so only that screen renders. */
async function openAlone(path) {
  const { linking } = require('@/navigation/linking');
  const { navigationRef } = require('@/lib/navigation/navigation-ref');
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  const { routes } = linking.getStateFromPath(path, linking.config);
  await act(async () => navigationRef.resetRoot({ routes: routes.slice(-1) }));
  await waitFor(() =>
    expect(screen.queryAllByLabelText('Loading')).toHaveLength(0),
  );
  await waitFor(() =>
    expect(require('@/lib/queries').currentQueryClient().isFetching()).toBe(0),
  );
  return navigationRef.getCurrentRoute().name;
}

test('every screen renders with real data', async () => {
  const stops = await prepareTour(app.server);
  const visited = new Set();
  let holder;
  app.show();
  for (const { name, person, path } of stops) {
    if (person !== holder) {
      holder = person;
      await (person
        ? app.signInAs(person)
        : act(require('@/lib/session').signOut));
    }
    visited.add(await openAlone(path));
    expect([
      name,
      screen.queryByText(/Something went wrong|could not be loaded/),
    ]).toEqual([name, null]);
  }
  const { stackScreens, tabScreens } = require('@/navigation/screens');
  expect([...visited].sort()).toEqual(
    [...tabScreens, ...stackScreens].map(route => route.name).sort(),
  );
}, 600_000);

test('acceptance check 12: offline, a hotline opens the dialler, or is copied where there is none', async () => {
  app.show();
  await act(async () => setConnected(false));
  await press(/Emergency help/);
  Linking.canOpenURL.mockResolvedValueOnce(true).mockResolvedValueOnce(false);
  await press(/^Call 999,/);
  await waitFor(() => expect(Linking.openURL).toHaveBeenCalledWith('tel:999'));
  await press(/18222$/);
  await screen.findByText(/18222 was copied/);
  expect(Clipboard.setString).toHaveBeenCalledWith('18222');
  await act(async () => setConnected(true));
});

async function enterRoom(number) {
  const member = await app.server.member();
  const roomId = (await roomsOf(member))[number];
  app.show();
  await app.signInAs(member);
  await openAlone(`rooms/${roomId}`);
  await find('button', 'Record a voice message');
  return { member, roomId };
}

test('acceptance check 9: with the microphone denied, holding record explains and sends nothing', async () => {
  answerPermissions('blocked');
  const { member, roomId } = await enterRoom(1);
  await act(async () =>
    fireGestureHandler(getByGestureTestId('record'), [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      { state: State.END },
    ]),
  );
  await screen.findByText(/Voice messages need the microphone/);
  await press(/settings/i);
  expect(Linking.openSettings).toHaveBeenCalled();
  expect((await member.ok(`GET /rooms/${roomId}/messages`)).items).toEqual([]);
});

test('a room works on the in-process stand-in as it does on the socket', async () => {
  const { member, roomId } = await enterRoom(2);
  const chat = createInProcessChat(await member.ok('GET /me'));
  const { startRealtime, useConnectionStore } = require('@/lib/realtime');
  const stop = startRealtime(chat.openLink);
  await waitFor(() =>
    expect(useConnectionStore.getState().status).toBe('connected'),
  );
  await waitFor(() =>
    expect(require('@/lib/queries').currentQueryClient().isFetching()).toBe(0),
  );

  await type('Message', '早晨');
  await press('Send');
  await screen.findByText('早晨');
  const heard = await act(async () =>
    chat.publish({ id: 'second', roomId, text: '午安' }),
  );
  await screen.findByText('午安');
  await act(async () => chat.hide(heard));
  expect(screen.queryByText('午安')).toBeNull();
  stop();
});
