import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { answer, ask, idsOf } from './support/samples';
import { useServer } from './support/test-server';

const server = useServer();

test('an edit is marked, and only the author and administrators read what was there before', async () => {
  const [asker, writer, admin] = [
    await server.member(),
    await server.writer(),
    await server.admin(),
  ];
  const question = await ask(asker, {
    body: '我的身份證號碼是 A123456(3)，請問可以點做？',
  });
  const given = await answer(writer, question);
  expect(
    (
      await asker.ok(`PATCH /questions/${question.id}`, {
        title: question.title,
      })
    ).editedAt,
  ).toBeNull();
  await asker.ok(`PATCH /questions/${question.id}`, {
    body: '我的身份證號碼已經刪除，請問之後可以點做先好？',
  });
  await writer.ok(`PATCH /answers/${given.id}`, {
    body: '更正：請先看清楚租約上退還按金的期限，再發信給業主。',
  });

  const shown = await server.guest.ok(`GET /questions/${question.id}`);
  expect(shown).toMatchObject({
    editedAt: expect.any(String),
    answers: [{ editedAt: expect.any(String) }],
  });
  expect(
    JSON.stringify([shown, await server.guest.ok('GET /questions')]),
  ).not.toContain('A123456');
  for (const [path, author, other, body] of [
    [`questions/${question.id}`, asker, writer, question.body],
    [`answers/${given.id}`, writer, asker, given.body],
  ]) {
    expect((await author.ok(`GET /${path}/versions`)).items).toMatchObject([
      { body },
    ]);
    expect((await admin.ok(`GET /${path}/versions`)).items).toHaveLength(1);
    expect(await other.outcome(`GET /${path}/versions`)).toBe('404 not_found');
  }
});

test('the category is fixed once answered, and nothing hidden is edited', async () => {
  const [asker, writer] = [
    await server.member(),
    await server.writer(['work']),
  ];
  const question = await ask(asker);
  const route = `PATCH /questions/${question.id}`;
  await asker.ok(route, { category: 'work' });
  const given = await answer(writer, question);
  expect(await asker.outcome(route, { category: 'housing' })).toBe(
    '409 category_fixed',
  );

  await server.setVisibility('answer', given.id, 'hidden');
  expect(
    await writer.outcome(`PATCH /answers/${given.id}`, {
      body: `${given.body}！`,
    }),
  ).toBe('403 not_allowed');
  await server.setVisibility('question', question.id, 'hidden');
  expect(await asker.outcome(route, { title: '另一個標題呀' })).toBe(
    '403 not_allowed',
  );
});

test('a withdrawn question leaves for good, and each author keeps their own words, marked as hidden', async () => {
  const [asker, writer] = [await server.member(), await server.writer()];
  const question = await ask(asker);
  const given = await answer(writer, question);
  expect(
    await asker.ok(`POST /questions/${question.id}/withdrawal`),
  ).toMatchObject({
    withdrawn: true,
    visibility: 'hidden',
    body: question.body,
    answers: [],
  });

  expect(await writer.outcome(`GET /questions/${question.id}`)).toBe(
    '404 not_found',
  );
  expect(idsOf(await server.guest.ok('GET /questions'))).not.toContain(
    question.id,
  );
  expect(await server.guest.ok(`GET /writers/${writer.id}`)).toMatchObject({
    answerCount: 0,
    recentAnswers: [],
  });
  expect(
    (await writer.ok(`GET /writers/${writer.id}/answers`)).items,
  ).toMatchObject([
    { body: given.body, visibility: 'hidden', questionTitle: null },
  ]);
});

test('a title is one line when drafted, asked and edited, and is measured as one', async () => {
  const asker = await server.member();
  const typed = { title: '業主唔退按金\r\n\r\nwhat now?\n' };
  const stored = { title: '業主唔退按金 what now?' };
  expect(
    await asker.ok(`PUT /drafts/${randomUUID()}`, { ...typed, version: 0 }),
  ).toMatchObject(stored);
  const question = await ask(asker, typed);
  expect(question).toMatchObject(stored);

  const edit = `PATCH /questions/${question.id}`;
  expect(await asker.ok(edit, typed)).toMatchObject({
    ...stored,
    editedAt: null,
  });
  expect(await asker.outcome(edit, { title: '點\n\n\n算' })).toMatch(
    /^4\d\d invalid/,
  );
});
