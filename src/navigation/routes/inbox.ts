import type { StackRoutes } from '../route-types';

export const inboxRoutes: StackRoutes = {
  Inbox: {
    title: 'common.screens.inbox',
    path: 'inbox',
    load: async () => (await import('@/screens/inbox/InboxScreen')).InboxScreen,
  },
  NotificationSettings: {
    title: 'common.screens.notificationSettings',
    path: 'settings/notifications',
    load: async () =>
      (await import('@/screens/inbox/NotificationSettingsScreen'))
        .NotificationSettingsScreen,
  },
};
