import { adminRoutes } from './admin';
import { answersRoutes } from './answers';
import { articlesRoutes, encyclopediaTab } from './articles';
import { askRoutes } from './ask';
import { authRoutes } from './auth';
import { chatRoutes } from './chat';
import { communityRoutes, communityTab } from './community';
import { inboxRoutes } from './inbox';
import { moreRoutes, moreTab } from './more';
import { questionsRoutes, questionsTab } from './questions';
import { safetyRoutes } from './safety';
import { searchRoutes } from './search';
import { homeTab } from './home';
import type { StackRoutes } from '../route-types';

export const tabRoutes = {
  Home: homeTab,
  Questions: questionsTab,
  Encyclopedia: encyclopediaTab,
  Community: communityTab,
  More: moreTab,
};

export const stackRoutes: StackRoutes = {
  ...adminRoutes,
  ...answersRoutes,
  ...articlesRoutes,
  ...askRoutes,
  ...authRoutes,
  ...chatRoutes,
  ...communityRoutes,
  ...inboxRoutes,
  ...moreRoutes,
  ...questionsRoutes,
  ...safetyRoutes,
  ...searchRoutes,
};
