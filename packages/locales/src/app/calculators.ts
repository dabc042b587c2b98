import { defineMessages } from '../define-messages';

export const calculators = defineMessages({
  en: {},
  'zh-Hant': {},
  'zh-Hans': {},
});
