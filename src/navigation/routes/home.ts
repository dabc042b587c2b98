import { HouseIcon } from 'phosphor-react-native/src/icons/House';

import type { TabRoute } from '../route-types';

export const homeTab: TabRoute<'Home'> = {
  title: 'common.tabs.home',
  path: '',
  icon: HouseIcon,
  load: async () => (await import('@/screens/home/HomeScreen')).HomeScreen,
};
