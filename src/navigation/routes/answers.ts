import type { StackRoutes } from '../route-types';

export const answersRoutes: StackRoutes = {
  Answer: {
    title: 'common.screens.answer',
    path: 'questions/:questionId/answer',
    load: async () =>
      (await import('@/screens/answers/AnswerScreen')).AnswerScreen,
  },
  Writer: {
    title: 'common.screens.writer',
    path: 'writers/:writerId',
    load: async () =>
      (await import('@/screens/writers/WriterScreen')).WriterScreen,
  },
  WriterAnswers: {
    title: 'writers.allAnswers',
    path: 'writers/:writerId/answers',
    load: async () =>
      (await import('@/screens/writers/WriterAnswersScreen'))
        .WriterAnswersScreen,
  },
};
