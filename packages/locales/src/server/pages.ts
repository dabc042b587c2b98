import { defineMessages } from '../define-messages';

export const pages = defineMessages({
  en: {
    signIn: {
      title: 'Sign in to Hong\u00a0Kong Life\u00a0Q',
      text: 'Choose where to sign in. You will be asked to confirm.',
      openInApp: 'Open in the app',
      openInBrowser: 'Continue in this browser',
    },
  },
  'zh-Hant': {
    signIn: {
      title: '登入香港生活問',
      text: '請選擇在哪裏登入，之後會請你確認。',
      openInApp: '在應用程式中開啟',
      openInBrowser: '在這個瀏覽器繼續',
    },
  },
  'zh-Hans': {
    signIn: {
      title: '登录香港生活问',
      text: '请选择在哪里登录，之后会请你确认。',
      openInApp: '在应用中打开',
      openInBrowser: '在这个浏览器继续',
    },
  },
});
