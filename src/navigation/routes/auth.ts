import type { StackRoutes } from '../route-types';

export const authRoutes: StackRoutes = {
  SignIn: {
    title: 'common.screens.signIn',
    path: 'sign-in',
    load: async () =>
      (await import('@/screens/auth/SignInScreen')).SignInScreen,
  },
  Welcome: {
    title: 'common.screens.welcome',
    path: 'welcome',
    load: async () =>
      (await import('@/screens/auth/WelcomeScreen')).WelcomeScreen,
  },
  Terms: {
    title: 'common.screens.terms',
    path: 'terms',
    load: async () => (await import('@/screens/auth/TermsScreen')).TermsScreen,
  },
};
