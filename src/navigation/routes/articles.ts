import { BookOpenTextIcon } from 'phosphor-react-native/src/icons/BookOpenText';

import type { StackRoutes, TabRoute } from '../route-types';

export const encyclopediaTab: TabRoute<'Encyclopedia'> = {
  title: 'common.tabs.encyclopedia',
  path: 'encyclopedia',
  icon: BookOpenTextIcon,
  load: async () =>
    (await import('@/screens/articles/EncyclopediaScreen')).EncyclopediaScreen,
};

export const articlesRoutes: StackRoutes = {
  Articles: {
    title: 'common.screens.articles',
    path: 'encyclopedia/:category',
    load: async () =>
      (await import('@/screens/articles/ArticlesScreen')).ArticlesScreen,
  },
  Article: {
    title: 'common.screens.article',
    path: 'articles/:articleId',
    load: async () =>
      (await import('@/screens/articles/ArticleScreen')).ArticleScreen,
  },
  AdminArticles: {
    title: 'common.screens.articles',
    path: 'admin/articles',
    load: async () =>
      (await import('@/screens/articles/AdminArticlesScreen'))
        .AdminArticlesScreen,
  },
  ArticleEditor: {
    title: 'common.screens.articleEditor',
    path: 'admin/article',
    load: async () =>
      (await import('@/screens/articles/ArticleEditorScreen'))
        .ArticleEditorScreen,
  },
};
