import type { StackRoutes } from '../route-types';

export const searchRoutes: StackRoutes = {
  Search: {
    title: 'common.screens.search',
    path: 'search',
    load: async () =>
      (await import('@/screens/search/SearchScreen')).SearchScreen,
  },
};
