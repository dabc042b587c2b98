import { defineMessages } from '../define-messages';

export const search = defineMessages({
  en: {},
  'zh-Hant': {},
  'zh-Hans': {},
});
