import { readdirSync, readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { LANGUAGES, startTranslations } from '@ambervial/domain/languages';
import { createInstance } from 'i18next';

const readMessages = language => {
  const folder = new URL(import.meta.resolve(`@ambervial/domain/messages/${language}`));
  return Object.fromEntries(
    readdirSync(folder).map(file => [
      basename(file, '.json'),
      JSON.parse(readFileSync(new URL(`${folder}/${file}`), 'utf8')),
    ]),
  );
};

const i18n = createInstance();
startTranslations(
  i18n,
  Object.fromEntries(
    LANGUAGES.map(language => [language, { translation: readMessages(language) }]),
  ),
);

export const translatorFor = language => i18n.getFixedT(language);
