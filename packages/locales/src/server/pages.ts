import { defineMessages } from '../define-messages';

export const pages = defineMessages({
  en: {},
  'zh-Hant': {},
  'zh-Hans': {},
});
