import { defineMessages } from '../define-messages';

export const ask = defineMessages({
  en: {},
  'zh-Hant': {},
  'zh-Hans': {},
});
