import { defineMessages } from '../define-messages';

export const chat = defineMessages({
  en: {},
  'zh-Hant': {},
  'zh-Hans': {},
});
