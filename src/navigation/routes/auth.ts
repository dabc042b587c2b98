import { notBuilt } from '../not-built';
import type { StackRoutes } from '../route-types';

export const authRoutes: StackRoutes = {
  SignIn: {
    title: 'common.screens.signIn',
    path: 'sign-in',
    load: notBuilt,
  },
  Welcome: {
    title: 'common.screens.welcome',
    path: 'welcome',
    load: notBuilt,
  },
  Terms: {
    title: 'common.screens.terms',
    path: 'terms',
    load: notBuilt,
  },
};
