import { defineMessages } from '../define-messages';

export const notices = defineMessages({
  en: {},
  'zh-Hant': {},
  'zh-Hans': {},
});
