import { plainCharacters } from '@hk-life-q/rules';

/** The number in E.164, however it was typed; +852 unless it names another code. */
export async function readPhoneNumber(
  typed: string,
): Promise<string | undefined> {
  // Loaded at first use, which keeps it out of the start-up time.
  const { parsePhoneNumberFromString } = await import('libphonenumber-js');
  // Many write + as 00, which before these codes would be read as a Hong Kong carrier's prefix.
  const digits = plainCharacters(typed).replace(
    /^\W*00(?=852|853|86|886)/,
    '+',
  );
  const number = parsePhoneNumberFromString(digits, 'HK');
  return number?.isValid() ? number.number : undefined;
}
