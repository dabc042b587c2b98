import { defineMessages } from '../define-messages';

export const more = defineMessages({
  en: {
    language: 'Language',
    followDevice: 'Follow the device',
    languages: {
      en: 'English',
      'zh-Hant': '繁體中文',
      'zh-Hans': '简体中文',
    },
    accent: 'Accent colour',
    accentNote: 'Light and dark follow your device.',
    accents: {
      banyan: 'Banyan',
      bauhinia: 'Bauhinia',
      dusk: 'Harbour dusk',
    },
  },
  'zh-Hant': {
    language: '語言',
    followDevice: '跟隨裝置設定',
    languages: {
      en: 'English',
      'zh-Hant': '繁體中文',
      'zh-Hans': '简体中文',
    },
    accent: '主題顏色',
    accentNote: '淺色或深色外觀會跟隨裝置設定。',
    accents: {
      banyan: '榕樹綠',
      bauhinia: '洋紫荊',
      dusk: '維港暮色',
    },
  },
  'zh-Hans': {
    language: '语言',
    followDevice: '跟随设备设置',
    languages: {
      en: 'English',
      'zh-Hant': '繁體中文',
      'zh-Hans': '简体中文',
    },
    accent: '主题颜色',
    accentNote: '浅色或深色外观会跟随设备设置。',
    accents: {
      banyan: '榕树绿',
      bauhinia: '洋紫荆',
      dusk: '维港暮色',
    },
  },
});
