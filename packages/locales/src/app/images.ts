import { defineMessages } from '../define-messages';

export const images = defineMessages({
  en: {},
  'zh-Hant': {},
  'zh-Hans': {},
});
