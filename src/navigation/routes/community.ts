import { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree';

import type { StackRoutes, TabRoute } from '../route-types';

export const communityTab: TabRoute<'Community'> = {
  title: 'common.tabs.community',
  path: 'community',
  icon: UsersThreeIcon,
  load: async () =>
    (await import('@/screens/community/CommunityScreen')).CommunityScreen,
};

export const communityRoutes: StackRoutes = {
  Post: {
    title: 'common.screens.post',
    path: 'posts/:postId',
    load: async () =>
      (await import('@/screens/community/PostScreen')).PostScreen,
  },
  NewPost: {
    title: 'common.screens.newPost',
    path: 'new-post',
    load: async () =>
      (await import('@/screens/community/NewPostScreen')).NewPostScreen,
  },
};
