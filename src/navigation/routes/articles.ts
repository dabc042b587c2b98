import { BookOpenTextIcon } from 'phosphor-react-native/src/icons/BookOpenText';

import { notBuilt } from '../not-built';
import type { StackRoutes, TabRoute } from '../route-types';

export const encyclopediaTab: TabRoute<'Encyclopedia'> = {
  title: 'common.tabs.encyclopedia',
  path: 'encyclopedia',
  icon: BookOpenTextIcon,
  load: notBuilt,
};

export const articlesRoutes: StackRoutes = {
  Articles: {
    title: 'common.screens.articles',
    path: 'encyclopedia/:category',
    load: notBuilt,
  },
  Article: {
    title: 'common.screens.article',
    path: 'articles/:articleId',
    load: notBuilt,
  },
  ArticleEditor: {
    title: 'common.screens.articleEditor',
    path: 'admin/article',
    load: notBuilt,
  },
};
