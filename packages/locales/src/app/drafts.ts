import { defineMessages } from '../define-messages';

export const drafts = defineMessages({
  en: {},
  'zh-Hant': {},
  'zh-Hans': {},
});
