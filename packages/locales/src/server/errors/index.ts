import type { Language } from '@hk-life-q/rules';

import { defineMessages } from '../../define-messages';
import { accounts } from './accounts';
import { articles } from './articles';
import { media } from './media';
import { moderation } from './moderation';
import { operation } from './operation';
import { questions } from './questions';
import { requests } from './requests';

const inLanguage = (language: Language) => ({
  ...accounts[language],
  ...articles[language],
  ...media[language],
  ...moderation[language],
  ...operation[language],
  ...questions[language],
  ...requests[language],
});

/** The message for each error code. */
export const errors = defineMessages({
  en: inLanguage('en'),
  'zh-Hant': inLanguage('zh-Hant'),
  'zh-Hans': inLanguage('zh-Hans'),
});
