import { defineMessages } from '../../define-messages';

export const articles = defineMessages({
  en: {
    translation_exists: 'This article already has a version in that language.',
    author_not_a_writer: 'An article can be credited only to a writer.',
  },
  'zh-Hant': {
    translation_exists: '這篇文章已有該語言的版本。',
    author_not_a_writer: '文章的作者只可以是答主。',
  },
  'zh-Hans': {
    translation_exists: '这篇文章已有该语言的版本。',
    author_not_a_writer: '文章的作者只能是答主。',
  },
});
