/** An address typed with any case, width or surrounding space. */
export function tidyEmail(typed: string): string {
  return typed.normalize('NFKC').replace(/。/g, '.').trim().toLowerCase();
}

/** A code typed with full-width digits, spaces or dashes. */
export function tidySignInCode(typed: string): string {
  return typed.normalize('NFKC').replace(/[\s-]/g, '');
}
