import type { StackRoutes } from '../route-types';

export const chatRoutes: StackRoutes = {
  Room: {
    title: 'common.screens.room',
    path: 'rooms/:roomId',
    load: async () => (await import('@/screens/chat/RoomScreen')).RoomScreen,
  },
};
