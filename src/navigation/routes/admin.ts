import { notBuilt } from '../not-built';
import type { StackRoutes } from '../route-types';

export const adminRoutes: StackRoutes = {
  Admin: {
    title: 'common.screens.admin',
    path: 'admin',
    load: notBuilt,
  },
};
