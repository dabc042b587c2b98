import { defineMessages } from '../define-messages';

export const more = defineMessages({
  en: {},
  'zh-Hant': {},
  'zh-Hans': {},
});
