import type { ContentType } from '@hk-life-q/rules';

import {
  answers,
  comments,
  followUps,
  messages,
  posts,
  questions,
} from './schema';

export const CONTENT_TABLES = {
  question: questions,
  answer: answers,
  follow_up: followUps,
  post: posts,
  comment: comments,
  message: messages,
} satisfies Record<ContentType, unknown>;

/** What each kind of content hangs under, and the column that says so. */
export const CONTENT_PARENTS: Partial<
  Record<ContentType, { type: ContentType; column: string }>
> = {
  answer: { type: 'question', column: 'question_id' },
  follow_up: { type: 'answer', column: 'answer_id' },
  comment: { type: 'post', column: 'post_id' },
};
