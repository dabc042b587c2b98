import type { Answer } from '@hk-life-q/contract';

import { DONE, type Route } from '../http/route';
import { found } from '../refusal';
import type { Services, Viewer } from '../services';
import { answerQuestion, correctAnswer } from './answers/answering';
import { followUp } from './answers/follow-up';
import { pickBestAnswer } from './answers/pick-best';
import { listAnswers, listFollowUps } from './answers/read-answers';
import { askQuestion, editQuestion, withdrawQuestion } from './asking';
import { deleteDraft, listDrafts, saveDraft } from './drafts/drafts';
import { listEarlierVersions } from './earlier-versions';
import { listOwnQuestions, listQuestions } from './lists';
import { countQueue, listQueue } from './queue';
import { readQuestion } from './read-question';
import {
  countWriters,
  followWriter,
  listWriterAnswers,
  readWriter,
  unfollowWriter,
} from './writers/profiles';

export function draftRoutes(route: Route, services: Services): void {
  route('GET /drafts', ({ viewer, query }) =>
    listDrafts(services, viewer, query),
  );
  route('PUT /drafts/:id', ({ viewer, params, body }) =>
    saveDraft(services, viewer, params.id, body),
  );
  route('DELETE /drafts/:id', async ({ viewer, params, query }) => {
    await deleteDraft(services, viewer, params.id, query);
    return DONE;
  });
}

export function questionRoutes(route: Route, services: Services): void {
  route('GET /questions', ({ viewer, query }) =>
    listQuestions(services, viewer, query),
  );
  route('GET /me/questions', ({ viewer, query }) =>
    listOwnQuestions(services, viewer, query),
  );
  route('GET /queue', ({ viewer, query }) =>
    listQueue(services, viewer, query),
  );
  route('GET /queue/counts', ({ viewer }) => countQueue(services, viewer));
  route('GET /questions/:id', ({ viewer, params }) =>
    readQuestion(services, viewer, params.id),
  );
  route('GET /questions/:id/versions', ({ viewer, params, query }) =>
    listEarlierVersions(
      services,
      viewer,
      { type: 'question', id: params.id },
      query,
    ),
  );
  route('GET /links/questions/:id', ({ params, reply }) =>
    reply.redirect(`/app/questions/${params.id}`),
  );

  route('POST /questions', async ({ viewer, body }) => {
    await askQuestion(services, viewer, body);
    return readQuestion(services, viewer, body.id);
  });
  route('PATCH /questions/:id', async ({ viewer, params, body }) => {
    await editQuestion(services, viewer, params.id, body);
    return readQuestion(services, viewer, params.id);
  });
  route('POST /questions/:id/withdrawal', async ({ viewer, params }) => {
    await withdrawQuestion(services, viewer, params.id);
    return readQuestion(services, viewer, params.id);
  });
  route('PUT /questions/:id/best-answer', async ({ viewer, params, body }) => {
    await pickBestAnswer(services, viewer, params.id, body.answerId);
    return readQuestion(services, viewer, params.id);
  });
}

export function answerRoutes(route: Route, services: Services): void {
  async function readOwnAnswer(
    viewer: Viewer,
    answerId: string,
  ): Promise<Answer> {
    return found((await listAnswers(services.db, viewer, { answerId }))[0]);
  }

  route('POST /questions/:id/answers', async ({ viewer, params, body }) => {
    await answerQuestion(services, viewer, params.id, body);
    return readOwnAnswer(viewer, body.id);
  });
  route('PATCH /answers/:id', async ({ viewer, params, body }) => {
    await correctAnswer(services, viewer, params.id, body);
    return readOwnAnswer(viewer, params.id);
  });
  route('GET /answers/:id/versions', ({ viewer, params, query }) =>
    listEarlierVersions(
      services,
      viewer,
      { type: 'answer', id: params.id },
      query,
    ),
  );
  route('POST /answers/:id/follow-ups', async ({ viewer, params, body }) => {
    await followUp(services, viewer, params.id, body);
    return found(
      (await listFollowUps(services.db, viewer, { id: body.id }))[0],
    );
  });
}

export function writerRoutes(route: Route, services: Services): void {
  route('GET /writers/coverage', ({ viewer }) =>
    countWriters(services, viewer),
  );
  route('GET /writers/:id', ({ viewer, params, language }) =>
    readWriter(services, viewer, params.id, language),
  );
  route('GET /writers/:id/answers', ({ viewer, params, query }) =>
    listWriterAnswers(services, viewer, params.id, query),
  );
  route('PUT /follows/:writerId', async ({ viewer, params }) => {
    await followWriter(services, viewer, params.writerId);
    return DONE;
  });
  route('DELETE /follows/:writerId', async ({ viewer, params }) => {
    await unfollowWriter(services, viewer, params.writerId);
    return DONE;
  });
}
