import { defineMessages } from '../define-messages';

export const writers = defineMessages({
  en: {},
  'zh-Hant': {},
  'zh-Hans': {},
});
