import { once } from 'node:events';

import { describe, expect, test } from 'vitest';

import { POSTGRES_URL } from '../support/fresh-storage';
import { answer, aPicture, ask, join, roomsOf, say } from '../support/samples';
import {
  EVENTUALLY,
  LONG,
  PATIENCE,
  query,
  record,
  serverForTest,
  storageForTest,
} from './support/rig';
import { everyItem, sorted, startTraffic } from './support/traffic';

/** Started at the same moment on an empty database, so both try to migrate it. */
async function twoNodes(settings = {}) {
  const env = { ...(await storageForTest()), ...settings };
  return Promise.all([serverForTest(env), serverForTest(env)]);
}

const heard = (socket, name) =>
  socket.heard.filter(([event]) => event === name).map(([, sent]) => sent);

describe.runIf(POSTGRES_URL)('two nodes', PATIENCE, () => {
  test('share notices, media, chat, blocks, disabling and the limit on codes', async () => {
    const [a, b] = await twoNodes({ RATE_LIMITS: 'on' });
    expect(
      await query(
        a.env,
        'select count(*)::int from chat_rooms where topic is null',
      ),
    ).toEqual([{ count: 1 }]);
    const [asker, talker, other] = await Promise.all(
      [1, 2, 3].map(() => a.member()),
    );
    const askerOnB = b.as(asker.token);
    const [roomId] = await roomsOf(asker);
    const listening = await join(askerOnB, roomId);

    const image = (await asker.upload(await aPicture().png().toBuffer())).body;
    const question = await ask(asker, { images: [image] });
    expect(await b.guest.outcome(`GET ${image.url}`)).toBe('200');
    const given = await answer(await a.writer(), question);
    await expect
      .poll(() => heard(listening, 'inbox:new'))
      .toMatchObject([{ type: 'new_answer', answerId: given.id }]);

    // The second is too large for one of PostgreSQL's notifications.
    const talking = await talker.connect();
    const texts = ['早晨', '👨‍👩‍👧‍👦'.repeat(1000)];
    const heardTexts = () =>
      heard(listening, 'message:new').map(message => message.text);
    const said = await say(talking, roomId, texts[0]);
    await say(talking, roomId, texts[1]);
    await expect.poll(heardTexts).toEqual(texts);
    await a.setVisibility('message', said.id, 'hidden');
    await expect
      .poll(() => heard(listening, 'message:hidden'))
      .toEqual([{ id: said.id, roomId }]);

    await askerOnB.ok(`PUT /blocks/${talker.id}`);
    await say(talking, roomId, '封鎖之後');
    await say(await other.connect(), roomId, '另一個人');
    await expect.poll(heardTexts).toEqual([...texts, '另一個人']);

    const dropped = once(listening, 'disconnect');
    await (
      await a.admin()
    ).ok(`PATCH /admin/users/${asker.id}`, { status: 'disabled' });
    await dropped;
    expect(await askerOnB.outcome('GET /me')).toBe('403 account_disabled');

    const outcomes = await Promise.all(
      [a, b, a, b, a, b, a, b].map(({ guest }) =>
        guest.outcome('POST /auth/email-link', { email: 'mei@example.com' }),
      ),
    );
    expect(outcomes.sort()).toEqual([
      ...Array(5).fill('200'),
      ...Array(3).fill('429 too_many_codes'),
    ]);
    expect([await a.stop(), await b.stop()]).toEqual([0, 0]);
  });

  test('a message whose node dies during its commit still reaches the other', async () => {
    const [doomed, survivor] = await twoNodes();
    const [talker, reader] = [await doomed.member(), await doomed.member()];
    const [roomId] = await roomsOf(reader);
    const listening = await join(survivor.as(reader.token), roomId);
    // A deferred trigger runs inside the commit, and holds it while the node is killed.
    await query(
      doomed.env,
      `create function linger() returns trigger language plpgsql as 'begin perform pg_sleep(2); return null; end'`,
      'create constraint trigger linger after insert on messages initially deferred for each row execute function linger()',
    );
    const saying = say(await talker.connect(), roomId, '最後一句').catch(
      () => {},
    );
    await expect
      .poll(() =>
        query(
          doomed.env,
          `select from pg_stat_activity where wait_event = 'PgSleep' and datname = current_database()`,
        ),
      )
      .toHaveLength(1);
    await doomed.stop('SIGKILL');
    expect(await saying).toBeUndefined();
    await expect
      .poll(() => heard(listening, 'message:new'))
      .toMatchObject([{ text: '最後一句' }]);
  });

  test("a killed node's clients carry on through the other and miss nothing", async () => {
    const [doomed, survivor] = await twoNodes();
    const reader = await doomed.member();
    const readerOnSurvivor = survivor.as(reader.token);
    const [roomId] = await roomsOf(reader);
    const before = await join(reader, roomId);
    const throughout = await join(readerOnSurvivor, roomId);
    const traffic = await startTraffic(doomed);
    const writes = LONG ? 500 : 50;

    await traffic.acknowledgements(writes);
    traffic.sendTo(survivor);
    await doomed.stop('SIGKILL');
    // As the app does: join again, then fetch what was said meanwhile.
    const after = await join(readerOnSurvivor, roomId);
    const fetched = await everyItem(
      readerOnSurvivor,
      `/rooms/${roomId}/messages`,
    );
    await traffic.acknowledgements(writes);
    await traffic.finishAndCheck();

    const all = sorted(traffic.ledger.messages);
    const missing = (...lists) => {
      const seen = sorted(lists.flat());
      return all.filter(id => !seen.includes(id));
    };
    expect(heard(before, 'message:new')).not.toEqual([]);
    await expect
      .poll(() => missing(fetched, heard(after, 'message:new')), EVENTUALLY)
      .toEqual([]);
    await expect
      .poll(() => missing(heard(throughout, 'message:new')), EVENTUALLY)
      .toEqual([]);
    record('One of two nodes killed', traffic.counts);
  });
});
