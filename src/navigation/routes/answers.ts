import { notBuilt } from '../not-built';
import type { StackRoutes } from '../route-types';

export const answersRoutes: StackRoutes = {
  Answer: {
    title: 'common.screens.answer',
    path: 'questions/:questionId/answer',
    load: notBuilt,
  },
  Writer: {
    title: 'common.screens.writer',
    path: 'writers/:writerId',
    load: notBuilt,
  },
};
