import { defineMessages } from '../define-messages';

/** The other rooms take their categories' names. */
export const rooms = defineMessages({
  en: { general: 'General' },
  'zh-Hant': { general: '閒聊大廳' },
  'zh-Hans': { general: '闲聊大厅' },
});
