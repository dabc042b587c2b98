import { plainCharacters } from './text';

/** An address typed with any case, width or surrounding space. */
export function tidyEmail(typed: string): string {
  return plainCharacters(typed).trim().toLowerCase();
}

/** A code typed with full-width digits, spaces or dashes. */
export function tidySignInCode(typed: string): string {
  return plainCharacters(typed).replace(/[\s\-\u2010-\u2015]/g, '');
}
