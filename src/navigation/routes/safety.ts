import { notBuilt } from '../not-built';
import type { StackRoutes } from '../route-types';

export const safetyRoutes: StackRoutes = {
  BlockedUsers: {
    title: 'common.screens.blockedUsers',
    path: 'blocked',
    load: notBuilt,
  },
  MyReports: {
    title: 'common.screens.myReports',
    path: 'reports',
    load: notBuilt,
  },
};
