import { defineMessages } from '../define-messages';

export const terms = defineMessages({
  en: {},
  'zh-Hant': {},
  'zh-Hans': {},
});
