import { defineMessages } from '../../define-messages';

export const moderation = defineMessages({
  en: {
    admins_only: 'Only administrators can do that.',
    last_admin: 'This is the last active administrator. Appoint another first.',
    withdrawn: 'The asker withdrew this question, so it cannot be restored.',
    refused_term: '“{{term}}” is not allowed here. Please reword it.',
  },
  'zh-Hant': {
    admins_only: '只有管理員才可以這樣做。',
    last_admin: '這是最後一位有效的管理員，請先委任另一位。',
    withdrawn: '發問者已撤回這條問題，不能還原。',
    refused_term: '這裡不容許「{{term}}」，請修改內容。',
  },
  'zh-Hans': {
    admins_only: '只有管理员才能这样做。',
    last_admin: '这是最后一位有效的管理员，请先任命另一位。',
    withdrawn: '提问者已撤回这个问题，不能恢复。',
    refused_term: '这里不允许“{{term}}”，请修改内容。',
  },
});
