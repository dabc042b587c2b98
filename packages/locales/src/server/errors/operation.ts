import { defineMessages } from '../../define-messages';

export const operation = defineMessages({
  en: {
    unavailable: 'The service is unavailable just now. Please try again soon.',
    country_not_served:
      'Codes are texted only to numbers that start with {{prefixes}}. Sign in by email instead.',
    texts_used_up:
      'No more codes can be texted today. Sign in by email instead.',
  },
  'zh-Hant': {
    unavailable: '服務暫時中斷，請稍後再試。',
    country_not_served:
      '驗證碼只會傳送至 {{prefixes}} 開頭的號碼，請改用電郵登入。',
    texts_used_up: '今日的短訊驗證碼已用完，請改用電郵登入。',
  },
  'zh-Hans': {
    unavailable: '服务暂时中断，请稍后再试。',
    country_not_served:
      '验证码只会发送到 {{prefixes}} 开头的号码，请改用邮箱登录。',
    texts_used_up: '今天的短信验证码已用完，请改用邮箱登录。',
  },
});
