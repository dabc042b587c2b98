import type { StackRoutes } from '../route-types';

export const safetyRoutes: StackRoutes = {
  BlockedUsers: {
    title: 'common.screens.blockedUsers',
    path: 'blocked',
    load: async () =>
      (await import('@/screens/safety/BlockedUsersScreen')).BlockedUsersScreen,
  },
  MyReports: {
    title: 'common.screens.myReports',
    path: 'reports',
    load: async () =>
      (await import('@/screens/safety/MyReportsScreen')).MyReportsScreen,
  },
};
