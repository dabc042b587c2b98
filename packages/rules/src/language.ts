export const LANGUAGES = ['en', 'zh-Hant', 'zh-Hans'] as const;
export type Language = (typeof LANGUAGES)[number];

function languageOfTag(tag: string): Language | undefined {
  const [base, ...subtags] = tag.trim().toLowerCase().split(/[-_;]/);
  if (base === 'en') {
    return 'en';
  }
  if (base !== 'zh' && base !== 'yue') {
    return undefined;
  }
  // The script comes before the region, so zh-Hans-HK is Simplified.
  return ['hans', 'cn', 'sg', 'my'].includes(subtags[0] ?? '')
    ? 'zh-Hans'
    : 'zh-Hant';
}

/** Picks the first supported language from tags in order of preference. */
export function chooseLanguage(tags: readonly string[]): Language {
  return tags.map(languageOfTag).find(Boolean) ?? 'en';
}

/** The translations that a reader would rather have, best first. */
export const READING_ORDER: Record<Language, readonly Language[]> = {
  en: ['en', 'zh-Hant', 'zh-Hans'],
  'zh-Hant': ['zh-Hant', 'zh-Hans', 'en'],
  'zh-Hans': ['zh-Hans', 'zh-Hant', 'en'],
};
