import { serverMessages } from '@hk-life-q/locales/server';
import { chooseLanguage, type Language } from '@hk-life-q/rules';

export { serverMessages as words };

export type Blanks = Record<string, unknown>;

/** One pass, so a blank written inside someone's text stays text. */
export function fill(template: string, blanks: Blanks = {}): string {
  return template.replace(/{{(\w+)}}/g, (_, name: string) =>
    String(blanks[name]),
  );
}

export function languageOfHeader(acceptLanguage: string | undefined): Language {
  return chooseLanguage(acceptLanguage?.split(',') ?? []);
}
