import type { Language } from '@hk-life-q/rules';

/** English gives the shape, so a key missing from either Chinese is a type error. */
export function defineMessages<Shape>(
  messages: { en: Shape } & Record<Exclude<Language, 'en'>, NoInfer<Shape>>,
): Record<Language, Shape> {
  return messages;
}

type Areas = Record<string, Record<Language, object>>;
export type InEnglish<All extends Areas> = {
  [Area in keyof All]: All[Area]['en'];
};

/** Regroups messages by language, as i18next takes them. */
export function toResources(
  areas: Areas,
): Record<Language, { translation: object }> {
  const inLanguage = (language: Language): { translation: object } => ({
    translation: Object.fromEntries(
      Object.entries(areas).map(([area, messages]) => [
        area,
        messages[language],
      ]),
    ),
  });
  return {
    en: inLanguage('en'),
    'zh-Hant': inLanguage('zh-Hant'),
    'zh-Hans': inLanguage('zh-Hans'),
  };
}
