import { defineMessages } from '../define-messages';

export const auth = defineMessages({
  en: {},
  'zh-Hant': {},
  'zh-Hans': {},
});
