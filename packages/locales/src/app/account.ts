import { defineMessages } from '../define-messages';

export const account = defineMessages({
  en: {},
  'zh-Hant': {},
  'zh-Hans': {},
});
