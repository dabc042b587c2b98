import { defineMessages } from '../define-messages';

export const device = defineMessages({
  en: {},
  'zh-Hant': {},
  'zh-Hans': {},
});
