import { defineMessages } from '../../define-messages';

export const operation = defineMessages({
  en: {},
  'zh-Hant': {},
  'zh-Hans': {},
});
