import { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree';

import { notBuilt } from '../not-built';
import type { StackRoutes, TabRoute } from '../route-types';

export const communityTab: TabRoute<'Community'> = {
  title: 'common.tabs.community',
  path: 'community',
  icon: UsersThreeIcon,
  load: notBuilt,
};

export const communityRoutes: StackRoutes = {
  Post: {
    title: 'common.screens.post',
    path: 'posts/:postId',
    load: notBuilt,
  },
  NewPost: {
    title: 'common.screens.newPost',
    path: 'new-post',
    load: notBuilt,
  },
};
