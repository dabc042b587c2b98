import { notBuilt } from '../not-built';
import type { StackRoutes } from '../route-types';

export const askRoutes: StackRoutes = {
  Ask: {
    title: 'common.screens.ask',
    path: 'ask',
    load: notBuilt,
  },
  EditQuestion: {
    title: 'common.screens.editQuestion',
    path: 'questions/:questionId/edit',
    load: notBuilt,
  },
};
