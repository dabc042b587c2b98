import { defineMessages } from '../define-messages';

export const safety = defineMessages({
  en: {},
  'zh-Hant': {},
  'zh-Hans': {},
});
