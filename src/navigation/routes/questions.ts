import { ChatsCircleIcon } from 'phosphor-react-native/src/icons/ChatsCircle';

import type { StackRoutes, TabRoute } from '../route-types';

export const questionsTab: TabRoute<'Questions'> = {
  title: 'common.tabs.questions',
  path: 'questions',
  icon: ChatsCircleIcon,
  load: async () =>
    (await import('@/screens/questions/QuestionsScreen')).QuestionsScreen,
};

export const questionsRoutes: StackRoutes = {
  Question: {
    title: 'common.screens.question',
    path: 'questions/:questionId',
    load: async () =>
      (await import('@/screens/questions/QuestionScreen')).QuestionScreen,
  },
  EarlierVersions: {
    title: 'questions.versions.title',
    path: ':kind/:id/versions',
    load: async () =>
      (await import('@/screens/questions/EarlierVersionsScreen'))
        .EarlierVersionsScreen,
  },
};
