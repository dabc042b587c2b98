import { randomUUID } from 'node:crypto';

import { sql } from 'drizzle-orm';
import { beforeAll, expect, test } from 'vitest';

import {
  answer,
  aPicture,
  aQuestion,
  aReport,
  ask,
  comment,
  followUp,
  idsOf,
  post,
  report,
  roomsOf,
  say,
} from './support/samples';
import { useServer } from './support/test-server';

const server = useServer();
let admin;
beforeAll(async () => {
  admin = await server.admin();
});

const resolve = (by, { id }, action, extra = {}) =>
  by.outcome(`POST /admin/reports/${id}/resolution`, { action, ...extra });
const resultsFor = async person =>
  (await person.ok('GET /inbox')).items.filter(
    notice => notice.type === 'report_result',
  );
const statusesOf = async person =>
  (await person.ok('GET /me/reports')).items.map(filed => filed.status);

test('every kind of content is reported once, shown in its context, hidden and restored', async () => {
  const [author, asker, reporter] = [
    await server.writer(),
    await server.member(),
    await server.member(),
  ];
  const given = await answer(author, await ask(asker));
  const [socket, [roomId]] = [await author.connect(), await roomsOf(author)];
  await say(socket, roomId, '之前一句');
  const targets = [
    ['follow_up', await followUp(author, given), 2],
    ['answer', given, 1],
    ['question', await ask(author), 0],
    ['comment', await comment(author, await post(asker)), 1],
    ['post', await post(author), 0],
    ['message', await say(socket, roomId, '之後一句'), 1],
  ];
  for (const [type, target, contextLines] of targets) {
    const sent = aReport(type, target, { note: '請查看' });
    expect(await author.outcome('POST /reports', aReport(type, target))).toBe(
      '403 own_content',
    );
    expect(await reporter.ok('POST /reports', sent)).toEqual(
      await reporter.ok('POST /reports', sent),
    );
    expect(await reporter.outcome('POST /reports', aReport(type, target))).toBe(
      '409 already_reported',
    );
    const detail = await admin.ok(`GET /admin/reports/${sent.id}`);
    expect(detail).toMatchObject({
      copy: { body: target.body ?? target.text },
      author: { id: author.id },
      visibility: 'public',
    });
    expect(detail.context).toHaveLength(contextLines);

    expect(await resolve(admin, sent, 'hide')).toBe('200');
    expect(idsOf(await admin.ok('GET /admin/hidden'))).toContain(target.id);
    await server.setVisibility(type, target.id, 'public');
    expect(idsOf(await admin.ok('GET /admin/hidden'))).not.toContain(target.id);
  }
  expect(await resultsFor(reporter)).toHaveLength(6);
  expect(await resultsFor(author)).toEqual([]);
});

test('no number of reports hides anything; hiding closes them all, with one notice each', async () => {
  const question = await ask(await server.member());
  const reporters = [
    await server.member(),
    await server.member(),
    await server.member(),
  ];
  const filed = [];
  for (const [index, reason] of ['spam', 'privacy', 'scam'].entries()) {
    filed.push(
      await report(reporters[index], 'question', question, { reason }),
    );
  }
  expect(await server.guest.outcome(`GET /questions/${question.id}`)).toBe(
    '200',
  );
  const queued = async filter =>
    (await admin.ok(`GET /admin/reports?status=open${filter}`)).items.filter(
      item => item.targetId === question.id,
    );
  expect(await queued('')).toHaveLength(3);
  expect(await queued('&grouped=true')).toMatchObject([
    { id: filed[0].id, reportCount: 3 },
  ]);
  expect(await queued('&grouped=true&urgent=true')).toMatchObject([
    { id: filed[1].id },
  ]);

  await server.setVisibility('question', question.id, 'hidden');
  for (const reporter of reporters) {
    expect([
      await statusesOf(reporter),
      (await resultsFor(reporter)).length,
    ]).toEqual([['actioned'], 1]);
  }
});

test('disabling closes the report and hides nothing, and a dismissal says so', async () => {
  const [author, first, second] = [
    await server.member(),
    await server.member(),
    await server.member(),
  ];
  const question = await ask(author);
  const [upheld, dismissed] = [
    await report(first, 'question', question),
    await report(second, 'user', author),
  ];
  expect(await resolve(admin, dismissed, 'hide')).toBe(
    '400 cannot_hide_person',
  );
  await resolve(admin, dismissed, 'dismiss');
  await resolve(admin, upheld, 'disable');

  expect([
    await author.outcome('GET /me'),
    await server.guest.outcome(`GET /questions/${question.id}`),
  ]).toEqual(['403 account_disabled', '200']);
  expect((await resultsFor(first))[0].text).toContain('acted on');
  expect((await resultsFor(second))[0].text).toContain('no breach');
  expect((await admin.ok('GET /admin/log?limit=2')).items).toMatchObject([
    { act: 'disable', detail: ['spam'], reason: '' },
    { act: 'dismiss', detail: ['spam'], reason: '' },
  ]);
});

test('two administrators acting at once give one outcome and one notice', async () => {
  const [second, reporter] = [
    await server.member('副管理員'),
    await server.member(),
  ];
  await admin.ok(`PATCH /admin/users/${second.id}`, { role: 'admin' });
  for (let round = 1; round <= 5; round++) {
    const question = await ask(await server.member());
    const filed = await report(reporter, 'question', question);
    const outcomes = await Promise.all([
      resolve(admin, filed, 'hide'),
      resolve(second, filed, 'dismiss'),
    ]);
    expect(outcomes.toSorted()).toEqual(['200', '409 already_handled']);
    expect(await server.guest.outcome(`GET /questions/${question.id}`)).toBe(
      outcomes[0] === '200' ? '404 not_found' : '200',
    );
    expect(await resultsFor(reporter)).toHaveLength(round);
  }
  await admin.ok(`PATCH /admin/users/${second.id}`, { role: 'member' });
});

test('a report keeps what was reported, for administrators only, after it is edited away', async () => {
  const [author, reporter] = [await server.member(), await server.member()];
  const { body: image } = await author.upload(
    await aPicture().jpeg().toBuffer(),
  );
  const question = await ask(author, { images: [image] });
  const filed = await report(reporter, 'question', question);
  await author.ok(`PATCH /questions/${question.id}`, {
    title: '已經改咗標題',
    images: [],
  });

  expect((await admin.ok(`GET /admin/reports/${filed.id}`)).copy).toMatchObject(
    { title: question.title, media: [{ id: image.id }] },
  );
  expect([
    await admin.outcome(`GET ${image.url}`),
    await reporter.outcome(`GET ${image.url}`),
  ]).toEqual(['200', '404 not_found']);
});

test('the last active administrator cannot be disabled, demoted or deleted', async () => {
  for (const change of [{ status: 'disabled' }, { role: 'member' }]) {
    expect(await admin.outcome(`PATCH /admin/users/${admin.id}`, change)).toBe(
      '409 last_admin',
    );
  }
  expect(await admin.outcome('DELETE /me')).toBe('409 last_admin');
});

test('a user is found by part of a name in any script or width, or by a whole address', async () => {
  const person = await server.member('張國棟 Ken');
  for (const typed of ['国栋', 'ＫＥＮ', person.email.toUpperCase()]) {
    expect(
      idsOf(await admin.ok(`GET /admin/users?q=${encodeURIComponent(typed)}`)),
    ).toEqual([person.id]);
  }
  expect(idsOf(await admin.ok('GET /admin/users?q=%25'))).toEqual([]);
});

test('a watched term refuses the text or files a report, across scripts and widths', async () => {
  const author = await server.member();
  const [refused, reported] = [randomUUID(), randomUUID()];
  await admin.ok(`PUT /admin/terms/${refused}`, {
    term: '無抵押貸款',
    action: 'refuse',
  });
  await admin.ok(`PUT /admin/terms/${reported}`, {
    term: 'usdt',
    action: 'report',
  });

  expect(
    await author.outcome(
      'POST /questions',
      aQuestion({ title: '无抵押 贷款即批' }),
    ),
  ).toBe('400 refused_term');
  expect(await author.outcome('PATCH /me', { bio: '無抵押貸款' })).toBe(
    '400 refused_term',
  );
  const flagged = await post(author, { body: '收ＵＳＤＴ' });
  expect((await admin.ok('GET /admin/reports')).items[0]).toMatchObject({
    targetId: flagged.id,
    reporterId: null,
    watchedTerms: ['usdt'],
  });

  await admin.ok(`DELETE /admin/terms/${refused}`);
  expect(await author.outcome('PATCH /me', { bio: '無抵押貸款' })).toBe('200');
});

test('a watched term is found in every kind of content, which stays public', async () => {
  const [author, other] = [await server.writer(), await server.member()];
  await admin.ok(`PUT /admin/terms/${randomUUID()}`, {
    term: '保證回報',
    action: 'report',
  });
  const body = '保证回报，详情就是这样，希望大家可以给些意见，多谢各位。';
  const given = await answer(author, await ask(other), { body });
  const written = [
    given,
    await followUp(author, given, body),
    await ask(author, { body }),
    await post(author, { body }),
    await comment(author, await post(other), body),
    await say(await author.connect(), (await roomsOf(author))[0], body),
  ];
  const { items } = await admin.ok('GET /admin/reports?limit=6');
  expect(items.toReversed()).toMatchObject(
    written.map(({ id }) => ({ targetId: id, watchedTerms: ['保證回報'] })),
  );
  expect(written.map(item => item.visibility)).toEqual(Array(6).fill('public'));
});

test('an edit files another report only for a new term, or once the first was handled', async () => {
  const author = await server.member();
  for (const term of ['刷單', '套現']) {
    await admin.ok(`PUT /admin/terms/${randomUUID()}`, {
      term,
      action: 'report',
    });
  }
  const { id } = await ask(author, { title: '刷單兼職信唔信得過' });
  async function reportsAfter(title) {
    await author.ok(`PATCH /questions/${id}`, { title });
    const { items } = await admin.ok('GET /admin/reports');
    return items.filter(item => item.targetId === id);
  }
  expect(await reportsAfter('刷單兼職可信嗎')).toHaveLength(1);
  const filed = await reportsAfter('刷單同套現可信嗎');
  expect(filed).toHaveLength(2);
  for (const each of filed) {
    await resolve(admin, each, 'dismiss');
  }
  expect(await reportsAfter('招聘刷單，日賺過千')).toHaveLength(3);
});

test('restoring says when what it hangs under is still out of sight', async () => {
  const asker = await server.member();
  const question = await ask(asker);
  const { id } = await answer(await server.writer(), question);
  const restore = () =>
    admin.ok(`PUT /admin/content/answer/${id}/visibility`, {
      visibility: 'public',
    });
  await server.setVisibility('answer', id, 'hidden');
  expect(await restore()).toEqual({ underHidden: false });
  await asker.ok(`POST /questions/${question.id}/withdrawal`);
  expect(await restore()).toEqual({ underHidden: true });
});

test('an author never learns who reported them', async () => {
  const [author, reporter] = [
    await server.member(),
    await server.member('舉報人'),
  ];
  await resolve(
    admin,
    await report(reporter, 'question', await ask(author)),
    'hide',
  );
  for (const path of ['inbox', 'me/reports', 'me/export', 'me/questions']) {
    expect(JSON.stringify(await author.ok(`GET /${path}`))).not.toMatch(
      new RegExp(`${reporter.id}|舉報人`),
    );
  }
});

test('the log says who did what, when and why, and cannot be changed', async () => {
  const writer = await server.writer(['work'], '李答主');
  await admin.ok(`PATCH /admin/users/${writer.id}`, {
    status: 'disabled',
    reason: '冒認律師',
  });
  expect((await admin.ok('GET /admin/log?limit=2')).items).toMatchObject([
    {
      adminName: '管理員',
      act: 'disable',
      subjectName: '李答主',
      reason: '冒認律師',
      createdAt: expect.any(String),
    },
    { act: 'set_role', detail: ['writer', 'work'] },
  ]);
  for (const change of [
    sql`update admin_log set reason = ''`,
    sql`delete from admin_log`,
  ]) {
    await expect(server.services.db.execute(change)).rejects.toMatchObject({
      cause: { message: expect.stringContaining('cannot be changed') },
    });
  }
});
