import { defineMessages } from '../define-messages';

export const questions = defineMessages({
  en: {
    withdrawn: 'Withdrawn',
    answers_one: '{{count}} answer',
    answers_other: '{{count}} answers',
    photos_one: '{{count}} photo',
    photos_other: '{{count}} photos',
  },
  'zh-Hant': {
    withdrawn: '已撤回',
    answers_one: '{{count}} 個回答',
    answers_other: '{{count}} 個回答',
    photos_one: '{{count}} 張相片',
    photos_other: '{{count}} 張相片',
  },
  'zh-Hans': {
    withdrawn: '已撤回',
    answers_one: '{{count}} 个回答',
    answers_other: '{{count}} 个回答',
    photos_one: '{{count}} 张照片',
    photos_other: '{{count}} 张照片',
  },
});
