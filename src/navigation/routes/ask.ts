import type { StackRoutes } from '../route-types';

export const askRoutes: StackRoutes = {
  Ask: {
    title: 'common.screens.ask',
    path: 'ask',
    load: async () => (await import('@/screens/ask/AskScreen')).AskScreen,
  },
  EditQuestion: {
    title: 'common.screens.editQuestion',
    path: 'questions/:questionId/edit',
    load: async () =>
      (await import('@/screens/ask/EditQuestionScreen')).EditQuestionScreen,
  },
};
