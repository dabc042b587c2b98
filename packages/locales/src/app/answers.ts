import { defineMessages } from '../define-messages';

export const answers = defineMessages({
  en: {
    earlierTryArrived:
      'Your earlier try did arrive. Send again to add this text as well.',
  },
  'zh-Hant': {
    earlierTryArrived:
      '你上一次其實已成功傳送。如要連這段文字也送出，請再傳送一次。',
  },
  'zh-Hans': {
    earlierTryArrived:
      '你上一次其实已发送成功。如要连这段文字也发出，请再发送一次。',
  },
});
