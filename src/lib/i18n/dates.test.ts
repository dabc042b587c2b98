import { dateWording } from './dates';
import { i18n } from './i18n';

// 00:30 on 10 January in Hong Kong, and still the 9th in UTC.
const NOW = '2027-01-09T16:30:00Z';

it.each([
  ['2027-01-09T16:31:00Z', 'Just now', '剛剛'],
  ['2027-01-09T15:31:00Z', '59 min ago', '59 分鐘前'],
  ['2027-01-09T13:00:00Z', '3 hr ago', '3 小時前'],
  ['2027-01-08T16:10:00Z', 'Yesterday', '昨日'],
  ['2027-01-08T15:50:00Z', '2 days ago', '2 日前'],
  ['2026-12-31T16:00:00Z', '1 Jan 2027', '2027年1月1日'],
])('words %s by the Hong Kong calendar', (moment, english, chinese) => {
  expect(dateWording(i18n.getFixedT('en')).relative(moment, NOW)).toBe(english);
  expect(dateWording(i18n.getFixedT('zh-Hant')).relative(moment, NOW)).toBe(
    chinese,
  );
});
