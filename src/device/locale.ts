import { getLocales } from 'react-native-localize';

/** BCP 47 tags, the most preferred first. */
export function deviceLanguageTags(): string[] {
  return getLocales().map(locale => locale.languageTag);
}
