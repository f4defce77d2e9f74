import 'intl-pluralrules';
import { startTranslations } from '@ambervial/domain/languages';
import { createInstance } from 'i18next';
import en from './en';
import fr from './fr';

const i18n = createInstance();

startTranslations(i18n, {});

// A feature's screen texts and the messages that it shares with the server sit under one key.
for (const [language, bundles] of Object.entries({ en, fr })) {
  // Each feature words its own entries in the audit log.
  const auditTexts = bundles.flatMap(Object.values).map(({ audit = {} }) => ({ audit }));
  for (const bundle of [...bundles, ...auditTexts]) {
    i18n.addResourceBundle(language, 'translation', bundle, true);
  }
}

// A language resolves only once it has texts.
i18n.changeLanguage(new Intl.DateTimeFormat().resolvedOptions().locale);

export default i18n;
