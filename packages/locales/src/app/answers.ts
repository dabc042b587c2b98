import { defineMessages } from '../define-messages';

export const answers = defineMessages({
  en: {},
  'zh-Hant': {},
  'zh-Hans': {},
});
