import {
  act,
  configure,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import notifier, { EventType } from 'react-native-notify-kit';

import {
  answer,
  aQuestion,
  anAnswer,
  ask,
} from '../server/test/support/samples';
import { startServerProcess } from '../test-support/server-process';

configure({ asyncUtilTimeout: 30_000 });

let server, App, session, realtime;

beforeAll(async () => {
  server = await startServerProcess();
  // The app reads its server's address as its modules load.
  process.env.SERVER_URL = server.origin();
  ({ App } = require('../App'));
  session = require('@/lib/session');
  realtime = require('@/lib/realtime');
  // A real server answers when it likes, which no `act` can wrap.
  global.IS_REACT_ACT_ENVIRONMENT = false;
}, 240_000);

afterEach(() => act(() => session.signOut()));
afterAll(() => server.remove());

/** Hands the phone to this person. */
async function signInAs(person) {
  const user = await person.ok('GET /me');
  await act(() =>
    session.beginSession({ accessToken: person.token, refreshToken: '', user }),
  );
  await waitFor(() =>
    expect(realtime.useConnectionStore.getState().status).toBe('connected'),
  );
}

const find = (role, name) => screen.findByRole(role, { name });
const press = async (name, role = 'button') =>
  fireEvent.press(await find(role, name));
const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

function setPermission(authorizationStatus) {
  notifier.getNotificationSettings.mockResolvedValue({ authorizationStatus });
  notifier.requestPermission.mockResolvedValue({ authorizationStatus });
  notifier.displayNotification.mockClear();
}

test('a member asks, a writer answers from the queue, the member picks, and both are told', async () => {
  const asker = await server.member();
  const writer = await server.writer(['work']);
  const { title, body } = aQuestion({ title: '試用期內辭職要幾耐通知' });
  const advice = anAnswer().body;
  render(<App />);

  await signInAs(asker);
  await press(/^Ask/);
  await press(/^Work/, 'radio');
  await type('Title', title);
  await type('Details', body);
  await press('Submit');
  await press('Publish');
  await screen.findByText('Awaiting');

  await signInAs(writer);
  await press('Q&A, 1', 'tab');
  await press(/^Queue/, 'tab');
  await press(new RegExp(title));
  await type('Your answer', advice);
  await press('Post answer');
  await screen.findByText('Nobody is waiting');

  await signInAs(asker);
  await press('Notices, 1 unread');
  await press(/^Unread, 陳答主 answered your question/);
  await screen.findByText(advice);
  await press('Pick as best');
  await screen.findByText('Best answer picked');
  expect(screen.getByText('Resolved')).toBeOnTheScreen();

  await signInAs(writer);
  await press('Notices, 1 unread');
  expect(
    await find('button', /^Unread, Your answer .* picked as the best/),
  ).toBeOnTheScreen();
}, 240_000);

test('with permission denied, register gives null and the inbox still fills', async () => {
  setPermission(0);
  const asker = await server.member();
  const question = await ask(asker);
  render(<App />);
  await signInAs(asker);
  expect(
    await require('@/lib/push/push-service').pushService.register(),
  ).toBeNull();

  await answer(await server.writer(), question);
  await press('Notices, 1 unread');
  await find('button', /^Unread, 陳答主 answered/);
  expect(notifier.displayNotification).not.toHaveBeenCalled();
  expect((await asker.ok('GET /me')).pushToken).toBeNull();
}, 120_000);

test('a notification gives nothing away, opens its answer, and obeys its switch', async () => {
  setPermission(1);
  const asker = await server.member();
  const writer = await server.writer();
  const question = await ask(asker);
  render(<App />);
  await signInAs(asker);
  await waitFor(async () =>
    expect((await asker.ok('GET /me')).pushToken).toMatch(/^local:/),
  );

  await press('More', 'tab');
  await press('Notifications');
  await press(/^New answer/, 'switch');
  const { id } = await answer(writer, question);
  const followUp = { id: aQuestion().id, body: '你有冇留低收據？' };
  await writer.ok(`POST /answers/${id}/follow-ups`, followUp);
  await waitFor(() => expect(notifier.displayNotification).toHaveBeenCalled());
  const [[notification], ...others] = notifier.displayNotification.mock.calls;
  expect(others).toEqual([]);
  expect(notification).toMatchObject({
    title: 'Hong Kong Life Q',
    body: 'You have a new notice.',
  });

  const [tap] = notifier.onForegroundEvent.mock.lastCall;
  await act(() => tap({ type: EventType.PRESS, detail: { notification } }));
  await screen.findByText(followUp.body);
  await waitFor(async () =>
    expect((await asker.ok('GET /inbox')).items).toMatchObject([
      { type: 'follow_up', read: true },
      { type: 'new_answer', read: false },
    ]),
  );
}, 120_000);
