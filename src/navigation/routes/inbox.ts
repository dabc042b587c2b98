import { notBuilt } from '../not-built';
import type { StackRoutes } from '../route-types';

export const inboxRoutes: StackRoutes = {
  Inbox: {
    title: 'common.screens.inbox',
    path: 'inbox',
    load: notBuilt,
  },
  NotificationSettings: {
    title: 'common.screens.notificationSettings',
    path: 'settings/notifications',
    load: notBuilt,
  },
};
