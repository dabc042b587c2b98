import { defineMessages } from '../define-messages';

export const questions = defineMessages({
  en: {},
  'zh-Hant': {},
  'zh-Hans': {},
});
