import { defineMessages } from '../define-messages';

export const mail = defineMessages({
  en: {
    subject: 'Sign in to Hong Kong Life Q',
    email:
      'Your sign-in code is {{code}}\n\nOr open this link:\n{{link}}\n\nEither works once, within {{minutes}} minutes. Never tell anyone the code. If you did not ask to sign in, ignore this email.',
    phone:
      'Hong Kong Life Q: your sign-in code is {{code}}. It lasts {{minutes}} minutes. Never tell anyone the code.',
  },
  'zh-Hant': {
    subject: '登入香港生活問',
    email:
      '你的登入驗證碼是 {{code}}\n\n你亦可以開啟以下連結：\n{{link}}\n\n驗證碼和連結在 {{minutes}} 分鐘內有效，只可使用一次。切勿向任何人透露驗證碼。如果你沒有要求登入，請不用理會這封電郵。',
    phone:
      '香港生活問：你的登入驗證碼是 {{code}}，{{minutes}} 分鐘內有效。切勿向任何人透露。',
  },
  'zh-Hans': {
    subject: '登录香港生活问',
    email:
      '你的登录验证码是 {{code}}\n\n你也可以打开以下链接：\n{{link}}\n\n验证码和链接在 {{minutes}} 分钟内有效，只能使用一次。切勿向任何人透露验证码。如果你没有请求登录，请忽略这封邮件。',
    phone:
      '香港生活问：你的登录验证码是 {{code}}，{{minutes}} 分钟内有效。切勿向任何人透露。',
  },
});
