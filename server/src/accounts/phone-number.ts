import { parsePhoneNumberFromString } from 'libphonenumber-js';

/** The number in E.164, however it was typed; +852 unless it names another code. */
export function readPhoneNumber(typed: string): string | undefined {
  // People from the Mainland and Europe write +852 as 00852.
  const digits = typed.normalize('NFKC').replace(/^\W*00(?=852)/, '+');
  const number = parsePhoneNumberFromString(digits, 'HK');
  return number?.isValid() ? number.number : undefined;
}
