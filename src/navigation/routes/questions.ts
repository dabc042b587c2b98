import { ChatsCircleIcon } from 'phosphor-react-native/src/icons/ChatsCircle';

import { notBuilt } from '../not-built';
import type { StackRoutes, TabRoute } from '../route-types';

export const questionsTab: TabRoute<'Questions'> = {
  title: 'common.tabs.questions',
  path: 'questions',
  icon: ChatsCircleIcon,
  load: notBuilt,
};

export const questionsRoutes: StackRoutes = {
  Question: {
    title: 'common.screens.question',
    path: 'questions/:questionId',
    load: notBuilt,
  },
};
