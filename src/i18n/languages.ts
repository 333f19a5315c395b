export const languages = ['en', 'es'] as const;
export type Language = (typeof languages)[number];
export const defaultLanguage: Language = 'en';

/** Each language's name in that language, which is how pickers list it. */
export const languageNames: Record<Language, string> = {
  en: 'English',
  es: 'Español',
};

/** The first of `languageCodes` that the app is translated into. */
export function findSupportedLanguage(languageCodes: string[]): Language {
  return languageCodes.find(isLanguage) ?? defaultLanguage;
}

function isLanguage(code: string): code is Language {
  return languages.some(language => language === code);
}
