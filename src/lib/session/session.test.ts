import { randomUUID } from 'node:crypto';

import { waitFor } from '@testing-library/react-native';
import axios, { AxiosError } from 'axios';

import { setConnected } from '../../../jest/phone';
import { startServerProcess } from '../../../test-support/server-process';

const SLOW = { timeout: 15_000 };
const realRequest = axios.request;

let server, app, requests, stopServices;

beforeAll(async () => {
  server = await startServerProcess();
  process.env.SERVER_URL = server.origin();
  app = {
    ...require('@/device/key-value'),
    ...require('@/device/private-media'),
    ...require('@/device/secrets'),
    ...require('@/lib/api'),
    ...require('@/lib/queries'),
    ...require('@/lib/realtime'),
    ...require('@/lib/session'),
    ...require('@/stores/session-store'),
  };
  stopServices = require('@/lib/start-services').startServices();
}, 120_000);

beforeEach(() => {
  requests = jest.spyOn(axios, 'request');
});

afterEach(async () => {
  requests.mockRestore();
  setConnected(true);
  await app.signOut();
});

afterAll(async () => {
  stopServices();
  await server.remove();
});

const session = () => app.useSessionStore.getState();
const sentTo = path =>
  requests.mock.calls
    .map(([config]) => config)
    .filter(({ url }) => url === path);
const connected = () =>
  waitFor(
    () => expect(app.useConnectionStore.getState().status).toBe('connected'),
    SLOW,
  );

/** To the server, an unknown access token and an expired one are the same. */
async function signIn(person, changes = {}) {
  await app.beginSession({
    accessToken: person.token,
    refreshToken: person.refreshToken,
    sessionId: person.sessionId,
    user: await person.ok('GET /me'),
    ...changes,
  });
}

test('five 401s, a picture and a socket reconnect share one refresh', async () => {
  const person = await server.member();
  await signIn(person, { accessToken: 'expired' });
  // The refresh is held until the socket has been refused too.
  requests.mockImplementation(async config => {
    if (config.url === '/auth/refresh') {
      await waitFor(
        () =>
          expect(app.useConnectionStore.getState().status).toBe('reconnecting'),
        SLOW,
      );
    }
    return realRequest(config);
  });

  const [picture, ...replies] = await Promise.all([
    app
      .loadPrivateMedia(`/media/${randomUUID()}`, app.mediaAccessOf(person.id))
      .catch(error => error),
    ...Array.from({ length: 5 }, () => app.api('GET /me')),
  ]);
  await connected();

  expect(replies.map(me => me.id)).toEqual(Array(5).fill(person.id));
  expect(picture.status).toBe(404);
  expect(sentTo('/auth/refresh')).toHaveLength(1);
  expect(session()).toMatchObject({ me: { id: person.id }, lapse: null });
  expect(await app.readSecret()).not.toContain(person.refreshToken);
});

test('a lost refresh reply signs nobody out', async () => {
  const person = await server.member();
  let losesReplies = true;
  requests.mockImplementation(async config => {
    const response = await realRequest(config);
    if (losesReplies && config.url === '/auth/refresh') {
      expect(response.status).toBe(200);
      throw new AxiosError('Network Error');
    }
    return response;
  });
  await signIn(person, { accessToken: 'expired' });

  const error = await app.api('GET /me').catch(thrown => thrown);
  expect(app.describeError(error)).toBe('Offline, try again');
  expect(session()).toMatchObject({ me: { id: person.id }, lapse: null });

  losesReplies = false;
  await connected();
  expect((await app.api('GET /me')).id).toBe(person.id);
});

test('an expired sign-in keeps its drafts, and signing out wipes them', async () => {
  const person = await server.member();
  const storage = app.accountStorage(person.id);
  await signIn(person, { accessToken: 'expired', refreshToken: 'expired' });
  await storage.write('draft', '按金');

  await expect(app.api('GET /drafts')).rejects.toMatchObject({ status: 401 });
  expect(session()).toMatchObject({ me: { id: person.id }, lapse: 'expired' });
  await app.abandonLapsedSession();
  expect(await storage.read('draft')).toBe('按金');

  await signIn(person);
  app.currentQueryClient().setQueryData(['drafts'], '按金');
  await app.signOut();
  await storage.write('saved-as-the-screen-closes', '按金');
  expect(await storage.names()).toEqual([]);
  expect(await app.readSecret()).toBeNull();
  expect(app.currentQueryClient().getQueryData(['drafts'])).toBeUndefined();
  await waitFor(
    async () =>
      expect(await person.outcome('GET /me')).toBe('401 not_signed_in'),
    SLOW,
  );
});

test('a sign-out made offline keeps no token, and reaches the server later', async () => {
  const person = await server.member();
  await signIn(person);
  setConnected(false);
  await app.signOut();

  const left = async () => (await app.keyValue.getAllKeys()).join();
  expect(await app.readSecret()).toBeNull();
  expect(await left()).toContain(person.sessionId);
  expect(await left()).not.toContain(person.id);
  expect(await person.outcome('GET /me')).toBe('200');

  setConnected(true);
  await waitFor(
    async () => expect(await left()).not.toContain(person.sessionId),
    SLOW,
  );
  expect(await person.outcome('GET /me')).toBe('401 not_signed_in');
});

test('a tab that slept through a lapse does not take it for a sign-out', async () => {
  const person = await server.member();
  await signIn(person);
  await app.accountStorage(person.id).write('draft', '按金');

  await app.clearSecret();
  await app.refreshMe();

  expect(session().me).toBeNull();
  expect(await app.accountStorage(person.id).read('draft')).toBe('按金');
});

test("one account's request is never sent with the next one's token", async () => {
  const [first, second] = [await server.member(), await server.member()];
  await signIn(first, { accessToken: 'expired' });
  // The account changes between the 401 and the retry.
  requests.mockImplementation(async config => {
    const response = await realRequest(config);
    if (config.method === 'PATCH') {
      await signIn(second);
    }
    return response;
  });
  const save = () =>
    app.api('PATCH /me', { body: { bio: 'private' }, accountId: first.id });

  await expect(save()).rejects.toMatchObject({ kind: 'cancelled' });
  await expect(save()).rejects.toMatchObject({ kind: 'cancelled' });
  expect((await second.ok('GET /me')).bio).toBe('');
});

test('the socket comes back after a restart, and fails at once until then', async () => {
  const person = await server.member();
  await signIn(person);
  await connected();
  const watch = () =>
    app.emit('question:unwatch', { questionId: randomUUID() });

  setConnected(false);
  await expect(watch()).rejects.toMatchObject({ kind: 'offline' });
  await server.stop('SIGKILL');
  setConnected(true);
  await expect(app.api('GET /me')).rejects.toMatchObject({ kind: 'offline' });
  await server.start();
  await connected();

  expect(await watch()).toEqual({ ok: true });
  await (
    await server.admin()
  ).ok(`PATCH /admin/users/${person.id}`, {
    role: 'writer',
    expertise: ['work'],
  });
  await waitFor(() => expect(session().me.role).toBe('writer'), SLOW);
});

test('a write with no body and a refused field reach the caller', async () => {
  await signIn(await server.member());
  expect(await app.api('PUT /inbox/read')).toEqual({ unreadCount: 0 });
  await expect(
    app.api('PATCH /me', { body: { displayName: '陳' } }),
  ).rejects.toMatchObject({
    status: 400,
    fields: { displayName: expect.stringContaining('add 1 more') },
  });
});
