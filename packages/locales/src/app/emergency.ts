import { defineMessages } from '../define-messages';

export const emergency = defineMessages({
  en: {},
  'zh-Hant': {},
  'zh-Hans': {},
});
