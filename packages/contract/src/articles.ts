import { ARTICLE_TYPES, LANGUAGES } from '@hk-life-q/rules';
import { z } from 'zod';

import { CategoryChoice } from './inputs';
import { RecordId, Time, VisibilityChoice } from './records';
import { defineRoutes } from './route';

export const ArticleSummary = z.object({
  id: RecordId,
  title: z.string(),
  type: z.enum(ARTICLE_TYPES),
  category: CategoryChoice,
  language: z.enum(LANGUAGES),
  authorId: RecordId.nullable(),
  visibility: VisibilityChoice,
  publishedAt: Time,
  updatedAt: Time,
});
export type ArticleSummary = z.output<typeof ArticleSummary>;

export const articleRoutes = defineRoutes({});
