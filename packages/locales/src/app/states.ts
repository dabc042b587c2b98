import { defineMessages } from '../define-messages';

export const states = defineMessages({
  en: {
    timeout: 'The server took too long. Try again.',
    unavailable: 'The server is not answering properly. Try again shortly.',
    failed: 'Something went wrong. Try again.',
    more: 'Show more',
    reconnecting: 'Reconnecting',
    offlineTitle: 'You are offline',
    offlineHint:
      'Check your connection. Emergency help and the calculators still work.',
    errorTitle: 'This could not be loaded',
    goneTitle: 'This is not available',
    staleOffline: 'Offline. Showing what was loaded earlier.',
    staleFailed: 'Could not refresh. Showing what was loaded earlier.',
  },
  'zh-Hant': {
    timeout: '伺服器回應逾時，請再試。',
    unavailable: '伺服器暫時未能回應，請稍後再試。',
    failed: '出了點問題，請再試。',
    more: '顯示更多',
    reconnecting: '正在重新連線',
    offlineTitle: '目前離線',
    offlineHint: '請檢查網絡連線。緊急求助及計算機仍可使用。',
    errorTitle: '未能載入',
    goneTitle: '無法查看此內容',
    staleOffline: '目前離線，以下是較早前載入的內容。',
    staleFailed: '未能更新，以下是較早前載入的內容。',
  },
  'zh-Hans': {
    timeout: '服务器响应超时，请重试。',
    unavailable: '服务器暂时无法响应，请稍后重试。',
    failed: '出了点问题，请重试。',
    more: '显示更多',
    reconnecting: '正在重新连接',
    offlineTitle: '当前离线',
    offlineHint: '请检查网络连接。紧急求助和计算器仍可使用。',
    errorTitle: '无法加载',
    goneTitle: '无法查看此内容',
    staleOffline: '当前离线，以下是之前加载的内容。',
    staleFailed: '无法更新，以下是之前加载的内容。',
  },
});
