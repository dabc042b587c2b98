import { notBuilt } from '../not-built';
import type { StackRoutes } from '../route-types';

export const chatRoutes: StackRoutes = {
  Room: {
    title: 'common.screens.room',
    path: 'rooms/:roomId',
    load: notBuilt,
  },
};
