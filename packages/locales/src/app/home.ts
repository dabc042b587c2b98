import { defineMessages } from '../define-messages';

export const home = defineMessages({
  en: {
    headline: 'What do you need to sort out?',
    tagline: 'Ask, and an accountable writer answers.',
    tiles: {
      ask: {
        title: 'Ask',
        hint: 'Get a writer’s answer',
      },
      encyclopedia: {
        title: 'Encyclopedia',
        hint: '8 categories, all free',
      },
      search: {
        title: 'Search',
        hint: 'Articles and answers',
      },
      chat: {
        title: 'Chat',
        hint: 'Talk with neighbours',
      },
      inbox: {
        title: 'Inbox',
        hint: 'Replies and updates',
      },
      calculators: {
        title: 'Calculators',
        hint: 'Rent and floor area',
      },
    },
  },
  'zh-Hant': {
    headline: '生活大小事，有問有答',
    tagline: '由具名答主解答你的香港生活疑難。',
    tiles: {
      ask: {
        title: '發問',
        hint: '請答主為你解答',
      },
      encyclopedia: {
        title: '生活百科',
        hint: '八大分類，全部免費',
      },
      search: {
        title: '搜尋',
        hint: '文章及問答',
      },
      chat: {
        title: '聊天室',
        hint: '同街坊傾兩句',
      },
      inbox: {
        title: '收件箱',
        hint: '新回答及最新動態',
      },
      calculators: {
        title: '計算機',
        hint: '租金負擔、面積換算',
      },
    },
  },
  'zh-Hans': {
    headline: '生活大小事，有问有答',
    tagline: '由署名答主解答你的香港生活疑难。',
    tiles: {
      ask: {
        title: '提问',
        hint: '请答主为你解答',
      },
      encyclopedia: {
        title: '生活百科',
        hint: '八大分类，全部免费',
      },
      search: {
        title: '搜索',
        hint: '文章及问答',
      },
      chat: {
        title: '聊天室',
        hint: '和街坊聊两句',
      },
      inbox: {
        title: '收件箱',
        hint: '新回答及最新动态',
      },
      calculators: {
        title: '计算器',
        hint: '租金负担、面积换算',
      },
    },
  },
});
