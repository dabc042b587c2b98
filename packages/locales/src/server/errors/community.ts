import { defineMessages } from '../../define-messages';

export const community = defineMessages({
  en: {},
  'zh-Hant': {},
  'zh-Hans': {},
});
