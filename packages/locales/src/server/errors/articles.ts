import { defineMessages } from '../../define-messages';

export const articles = defineMessages({
  en: {},
  'zh-Hant': {},
  'zh-Hans': {},
});
