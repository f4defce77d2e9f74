export const LANGUAGES = ['en', 'fr'];
export const DEFAULT_LANGUAGE = 'en';

/** i18next settings for app and server. Nothing we render is HTML, so values go in as they are. */
export const TRANSLATION_OPTIONS = {
  fallbackLng: DEFAULT_LANGUAGE,
  supportedLngs: LANGUAGES,
  initAsync: false,
  interpolation: { escapeValue: false },
};
