import { defineMessages } from '../define-messages';

export const home = defineMessages({
  en: {},
  'zh-Hant': {},
  'zh-Hans': {},
});
