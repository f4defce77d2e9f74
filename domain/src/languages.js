import { withDe } from './french.js';

export const LANGUAGES = ['en', 'fr'];
export const DEFAULT_LANGUAGE = 'en';

/** i18next settings for app and server. Nothing we render is HTML, so values go in as they are. */
const TRANSLATION_OPTIONS = {
  fallbackLng: DEFAULT_LANGUAGE,
  supportedLngs: LANGUAGES,
  initAsync: false,
  interpolation: { escapeValue: false },
};

/** Starts an i18next instance on `resources`, with the formats that our texts ask for. */
export const startTranslations = (i18n, resources) => {
  i18n.init({ ...TRANSLATION_OPTIONS, resources });
  i18n.services.formatter.add('de', withDe);
};
