import { defineMessages } from '../define-messages';

export const admin = defineMessages({
  en: {},
  'zh-Hant': {},
  'zh-Hans': {},
});
