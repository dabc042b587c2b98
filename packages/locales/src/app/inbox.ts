import { defineMessages } from '../define-messages';

export const inbox = defineMessages({
  en: {},
  'zh-Hant': {},
  'zh-Hans': {},
});
