import { parsePhoneNumberFromString } from 'libphonenumber-js';

/** The number in E.164, however it was typed; +852 unless it names another code. */
export function readPhoneNumber(typed: string): string | undefined {
  const number = parsePhoneNumberFromString(typed.normalize('NFKC'), 'HK');
  return number?.isValid() ? number.number : undefined;
}
