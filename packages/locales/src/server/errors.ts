import { defineMessages } from '../define-messages';

export const errors = defineMessages({
  en: {},
  'zh-Hant': {},
  'zh-Hans': {},
});
