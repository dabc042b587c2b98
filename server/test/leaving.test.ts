import { randomUUID } from 'node:crypto';

import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';

import { tablesInLoadOrder } from '../src/backup/tables';
import {
  anAnswer,
  answer,
  aPicture,
  ask,
  comment,
  followUp,
  pick,
  post,
  report,
  roomsOf,
  say,
} from './support/samples';
import { useServer } from './support/test-server';

const server = useServer();
const MARK = 'quokka';

/** Someone who has done a little of everything, with the mark in all that they wrote. */
async function busyWriter(other) {
  const person = await server.writer(['housing'], `${MARK} Chan`);
  const body = `${MARK} wrote this, and it is long enough`;
  const { body: image } = await person.upload(
    await aPicture().jpeg().toBuffer(),
    { altText: MARK },
  );
  const [own, theirs] = [
    await ask(person, { title: `${MARK} asks`, body, images: [image] }),
    await ask(other),
  ];
  const given = await answer(person, theirs, { body });
  const received = await answer(other, own);
  await Promise.all([
    pick(other, theirs, given),
    pick(person, own, received),
    followUp(person, given, body),
  ]);
  await person.ok(`PATCH /questions/${own.id}`, { body: `${body}, twice` });
  await person.ok(`PUT /drafts/${randomUUID()}`, {
    title: MARK,
    body,
    images: [],
    version: 0,
  });
  await comment(person, await post(person, { body }), body);
  await say(await person.connect(), (await roomsOf(person))[0], body);
  await person.ok(`PUT /follows/${other.id}`);
  return {
    person,
    image,
    own,
    theirs,
    received,
    filed: await report(person, 'user', other, { note: MARK }),
  };
}

async function tablesHolding(words) {
  const holding = [];
  for (const table of tablesInLoadOrder()) {
    const { rows } = await server.services.db.execute(
      sql`select from ${sql.identifier(table)} stored where stored::text ilike ${`%${words}%`}`,
    );
    holding.push(...(rows.length > 0 ? [table] : []));
  }
  return holding;
}

test("an export holds all of one's own words and nobody else's identity; deletion then leaves none of them", async () => {
  const [admin, other] = [
    await server.admin(),
    await server.writer(['housing'], '另一位'),
  ];
  const { person, image, own, theirs, received, filed } =
    await busyWriter(other);

  const exported = await person.ok('GET /me/export');
  for (const part of [
    'account',
    'questions',
    'answers',
    'follow_ups',
    'posts',
    'comments',
    'messages',
    'drafts',
    'earlierVersions',
    'media',
    'reports',
  ]) {
    expect(JSON.stringify(exported[part]), part).toContain(MARK);
  }
  expect(JSON.stringify(exported)).not.toMatch(
    new RegExp(`${other.id}|${other.email}|另一位`),
  );

  const against = await report(other, 'question', own);
  const { rows } = await server.services.db.execute(
    sql`select storage_key from media where id = ${image.id}`,
  );
  const socket = await person.connect();
  await person.ok('DELETE /me');
  await expect.poll(() => socket.connected).toBe(false);
  expect(await person.outcome('GET /me')).toBe('401 not_signed_in');
  expect(await other.ok(`GET /questions/${theirs.id}`)).toMatchObject({
    status: 'awaiting',
    bestAnswerId: null,
    answers: [],
  });
  expect(await other.ok(`GET /writers/${other.id}`)).toMatchObject({
    answerCount: 0,
    bestAnswerCount: 0,
    recentAnswers: [
      { body: received.body, visibility: 'hidden', questionId: null },
    ],
  });

  expect(await tablesHolding(MARK)).toEqual(['reports']);
  expect(await admin.outcome(`GET ${image.url}`)).toBe('200');
  await admin.ok(`POST /admin/reports/${against.id}/resolution`, {
    action: 'hide',
  });
  await admin.ok(`POST /admin/reports/${filed.id}/resolution`, {
    action: 'dismiss',
  });
  expect([
    await tablesHolding(MARK),
    await tablesHolding(person.email),
  ]).toEqual([[], []]);
  expect(await admin.outcome(`GET ${image.url}`)).toBe('404 not_found');

  await (await server.member()).ok('DELETE /me');
  await expect(
    server.services.files.get(rows[0].storage_key),
  ).rejects.toThrow();
});

test("leaving while others answer fails nobody, and leaves the writers' totals right", async () => {
  const writers = [await server.writer(), await server.writer()];
  for (let round = 0; round < 8; round++) {
    const asker = await server.member();
    const question = await ask(asker);
    const [left, ...answered] = await Promise.all([
      asker.outcome('DELETE /me'),
      ...[...writers, ...writers].map(writer =>
        writer.outcome(`POST /questions/${question.id}/answers`, anAnswer()),
      ),
    ]);
    expect(left).toBe('200');
    for (const outcome of answered) {
      expect(['200', '404 not_found']).toContain(outcome);
    }
  }
  for (const { id } of writers) {
    expect((await server.guest.ok(`GET /writers/${id}`)).answerCount).toBe(0);
  }
});
