import { MAX_LINKED_ARTICLES, TEXT_LIMITS } from '@hk-life-q/rules';
import { z } from 'zod';

import { ArticleSummary } from './articles';
import {
  CategoryChoice,
  distinct,
  Id,
  IdParams,
  PageQuery,
  problem,
  typedText,
} from './inputs';
import {
  pageOf,
  Person,
  RecordId,
  Remark,
  Time,
  VisibilityChoice,
} from './records';
import { defineRoutes } from './route';

export const WriterCard = Person.extend({
  expertise: z.array(CategoryChoice),
  answerCount: z.number(),
  bestAnswerCount: z.number(),
});
export type WriterCard = z.output<typeof WriterCard>;

export const FollowUp = Remark.extend({ answerId: RecordId.nullable() });
export type FollowUp = z.output<typeof FollowUp>;

export const Answer = z.object({
  id: RecordId,
  questionId: RecordId.nullable(),
  /** The viewer blocks its writer, so it is a line with no writer and no content. */
  blocked: z.boolean(),
  writerId: RecordId.nullable(),
  writer: WriterCard.nullable(),
  body: z.string(),
  linkedArticleIds: z.array(RecordId),
  linkedArticles: z.array(ArticleSummary),
  followUps: z.array(FollowUp),
  isBest: z.boolean(),
  visibility: VisibilityChoice,
  createdAt: Time,
  editedAt: Time.nullable(),
  can: z.object({
    pickBest: z.boolean(),
    followUp: z.boolean(),
    edit: z.boolean(),
    readVersions: z.boolean(),
    report: z.boolean(),
  }),
});
export type Answer = z.output<typeof Answer>;

export const EarlierVersion = z.object({
  id: RecordId,
  title: z.string().nullable(),
  body: z.string(),
  replacedAt: Time,
});
export type EarlierVersion = z.output<typeof EarlierVersion>;

const AnswerBody = typedText(TEXT_LIMITS.answerBody);
const LinkedArticleIds = z
  .array(Id)
  .max(MAX_LINKED_ARTICLES)
  .refine(distinct, problem('repeated'));

export const answerRoutes = defineRoutes({
  'POST /questions/:id/answers': {
    summary: 'Answer an open question in my expertise',
    access: 'member',
    params: IdParams,
    body: z.object({
      id: Id,
      body: AnswerBody,
      linkedArticleIds: LinkedArticleIds.default([]),
    }),
    reply: Answer,
  },
  'PATCH /answers/:id': {
    summary: 'Correct my answer',
    access: 'member',
    params: IdParams,
    body: z
      .object({ body: AnswerBody, linkedArticleIds: LinkedArticleIds })
      .partial(),
    reply: Answer,
  },
  'GET /answers/:id/versions': {
    summary: "An answer's earlier versions, for its writer and administrators",
    access: 'member',
    params: IdParams,
    query: PageQuery,
    reply: pageOf(EarlierVersion),
  },
  'POST /answers/:id/follow-ups': {
    summary: 'Follow up under an answer, as its writer or the asker',
    access: 'member',
    params: IdParams,
    body: z.object({ id: Id, body: typedText(TEXT_LIMITS.followUpBody) }),
    reply: FollowUp,
  },
});
