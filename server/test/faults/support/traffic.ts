import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';

import { expect, onTestFinished } from 'vitest';

import { createClient } from '../../../../test-support/client';
import {
  anAnswer,
  aPicture,
  aQuestion,
  roomsOf,
  say,
} from '../../support/samples';
import { EVENTUALLY } from './rig';

const ASKERS = 4;
const RETRY_MS = 20;
const STATUSES = ['resolved', 'replied', 'awaiting'];

export async function everyItem(person, path: string) {
  const items = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await person.ok(
      `GET ${path}?limit=100${cursor && `&cursor=${cursor}`}`,
    );
    items.push(...page.items);
    cursor = page.nextCursor;
  }
  return items;
}

export const sorted = (items, key = 'id') =>
  items.map(item => item[key]).sort();

/**
 * Members who upload, draft, ask, get answers, pick and chat without a pause. Like the app, they
 * send a write again only if it was not acknowledged, so one that the server lost stays lost.
 */
export async function startTraffic(server) {
  const ledger = { questions: [], answers: [], picks: [], messages: [] };
  const counts = { acknowledged: 0, cutOff: 0, unavailable: 0 };
  const picture = await aPicture().jpeg().toBuffer();
  const underWay = new Set();
  let target = server;
  let isStopping = false;
  let isOver = false;
  let onAcknowledged = () => {};

  const roaming = person => ({
    ...person,
    ...createClient(() => target.origin(), person.token),
  });
  const writer = roaming(await server.writer());
  const follower = roaming(await server.member());
  await follower.ok(`PUT /follows/${writer.id}`);
  const [roomId] = await roomsOf(follower);
  const askers = await Promise.all(
    Array.from({ length: ASKERS }, async () => ({
      ...roaming(await server.member()),
      draft: { id: randomUUID(), version: 0 },
    })),
  );

  async function insist(send) {
    while (!isOver) {
      if (target) {
        const reply = await new Promise((resolve, reject) => {
          underWay.add(reject);
          send()
            .then(resolve, reject)
            .finally(() => underWay.delete(reject));
        }).catch(error => error.data ?? error);
        if (reply instanceof Error) {
          counts.cutOff++;
        } else if (reply.code === 'unavailable') {
          counts.unavailable++;
        } else {
          expect(reply).not.toHaveProperty('code');
          counts.acknowledged++;
          onAcknowledged();
          return reply;
        }
      }
      await setTimeout(RETRY_MS);
    }
    throw new Error('The test ended first');
  }
  const write = (person, route, body) =>
    insist(async () => (await person.call(route, body)).body);

  async function oneRound(asker, round) {
    const [imageId, messageId] = [randomUUID(), randomUUID()];
    const { id: draftId, version } = asker.draft;
    const words = { title: `草稿 ${round}`, body: messageId };
    await write(asker, `PUT /drafts/${draftId}`, { ...words, version });
    asker.draft = { id: draftId, ...words, version: version + 1 };

    const image = await insist(
      async () =>
        (await asker.upload(picture, { id: imageId, altText: '租約' })).body,
    );
    const question = aQuestion({ images: [{ id: imageId }] });
    await write(asker, 'POST /questions', question);
    const status = STATUSES[round % STATUSES.length];
    const answer = status === 'awaiting' ? undefined : anAnswer();
    ledger.questions.push({ question, asker, image, status, answer });
    if (answer) {
      await write(writer, `POST /questions/${question.id}/answers`, answer);
      ledger.answers.push(answer);
    }
    if (status === 'resolved') {
      await write(asker, `PUT /questions/${question.id}/best-answer`, {
        answerId: answer.id,
      });
      ledger.picks.push(answer);
    }

    const message = await insist(async () => {
      if (!asker.socket?.connected) {
        asker.socket = await asker.connect();
      }
      return say(asker.socket.timeout(30_000), roomId, `第 ${round} 句`, {
        id: messageId,
      });
    });
    ledger.messages.push(message);
  }

  const running = Promise.all(
    askers.map(async asker => {
      for (let round = 0; !isStopping; round++) {
        await oneRound(asker, round);
      }
    }),
  );
  running.catch(() => {});
  onTestFinished(() => {
    isOver = true;
  });

  async function noticed(person, type) {
    const notices = await everyItem(person, '/inbox');
    return sorted(
      notices.filter(notice => notice.type === type),
      'answerId',
    );
  }

  async function checkAsker(asker) {
    const asked = ledger.questions.filter(entry => entry.asker === asker);
    expect(sorted(await everyItem(asker, '/me/questions'))).toEqual(
      sorted(asked.map(entry => entry.question)),
    );
    expect(await everyItem(asker, '/drafts')).toMatchObject([asker.draft]);
    expect(await noticed(asker, 'new_answer')).toEqual(
      sorted(asked.flatMap(entry => entry.answer ?? [])),
    );
    for (const { question, image, status, answer } of asked) {
      expect(await asker.ok(`GET /questions/${question.id}`)).toMatchObject({
        ...question,
        status,
        images: [{ id: image.id, altText: '租約' }],
        answers: answer ? [answer] : [],
        answerCount: answer ? 1 : 0,
        bestAnswerId: status === 'resolved' ? answer.id : null,
      });
      const file = await asker.call(`GET ${image.url}`);
      expect([file.status, file.bytes.length]).toEqual([200, image.bytes]);
      expect(await asker.outcome(`GET ${image.thumbnailUrl}`)).toBe('200');
    }
  }

  return {
    counts,
    ledger,
    roomId,
    /** With no server, the members wait. */
    sendTo(next) {
      target = next;
      // A call that a kill cut off may never settle, so it is given up once there is a new server.
      if (next) {
        underWay.forEach(giveUp => giveUp(new Error('No reply')));
        underWay.clear();
      }
    },
    /** Resolves at the moment of the last of them, while other writes are under way. */
    acknowledgements(more: number) {
      const wanted = counts.acknowledged + more;
      return Promise.race([
        running,
        new Promise(resolve => {
          onAcknowledged = () => counts.acknowledged >= wanted && resolve();
        }),
      ]);
    },
    /** Stops, and holds what the server shows against what it acknowledged. */
    async finishAndCheck() {
      isStopping = true;
      await running;
      await Promise.all(askers.map(checkAsker));
      expect(await noticed(writer, 'best_answer')).toEqual(
        sorted(ledger.picks),
      );
      await expect
        .poll(() => noticed(follower, 'writer_update'), EVENTUALLY)
        .toEqual(sorted(ledger.answers));
      expect(await follower.ok(`GET /writers/${writer.id}`)).toMatchObject({
        answerCount: ledger.answers.length,
        bestAnswerCount: ledger.picks.length,
      });
      const history = await everyItem(follower, `/rooms/${roomId}/messages`);
      expect(history.map(({ id, text }) => [id, text])).toEqual(
        ledger.messages
          .toSorted((a, b) => b.position - a.position)
          .map(({ id, text }) => [id, text]),
      );
      expect(history[0].position).toBe(history.length);
    },
  };
}
