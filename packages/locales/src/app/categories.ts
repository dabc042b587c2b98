import { defineMessages } from '../define-messages';

export const categories = defineMessages({
  en: {},
  'zh-Hant': {},
  'zh-Hans': {},
});
