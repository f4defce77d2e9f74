import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import i18n from '../../src/i18n';

const PLURAL = /_(zero|one|two|few|many|other)$/;
const KEY_IN_CODE =
  /(?:\bt|\bbecause|new (?:Refusal|Conflict|NotFound|TooLarge|TooMany|Unavailable))\(\s*'([\w.]+)'(, { returnObjects)?/g;

const flatten = (tree, prefix = '') =>
  Object.entries(tree).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : flatten(value, `${prefix}${name}.`),
  );

const textsIn = language =>
  Object.fromEntries(flatten(i18n.getResourceBundle(language, 'translation')));

const blanksIn = text =>
  [...new Set(text.match(/(?<={{)\w+/g))].filter(name => name !== 'count').sort();

test('French has every English text, with the same blanks, and no others', () => {
  const outline = language =>
    Object.entries(textsIn(language))
      .map(([key, text]) => `${key} ${blanksIn(text)}`)
      .sort();
  expect(outline('fr')).toEqual(outline('en'));
});

test('every key that the code names has a text', () => {
  const known = new Set(Object.keys(textsIn('en')).map(key => key.replace(PLURAL, '')));
  const used = ['src', 'domain/src', 'server/src']
    .flatMap(folder => readdirSync(folder, { recursive: true }).map(file => join(folder, file)))
    .filter(file => file.endsWith('.js'))
    .flatMap(file => [...readFileSync(file, 'utf8').matchAll(KEY_IN_CODE)]);
  const lacksText = ([, key, isGroup]) =>
    isGroup ? ![...known].some(name => name.startsWith(`${key}.`)) : !known.has(key);

  expect(used.length).toBeGreaterThan(50);
  expect(used.filter(lacksText).map(([, key]) => key)).toEqual([]);
});

test.each([
  ['fr-CA', 'fr'],
  ['de-DE', 'en'],
])('a tablet set to %s starts in, and asks the server for, %s', (locale, language) => {
  jest.spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions').mockReturnValueOnce({ locale });
  jest.isolateModules(() => {
    expect(require('../../src/i18n').default.resolvedLanguage).toBe(language);
  });
});

test.each([
  ['Paul', 'Session de Paul'],
  ['Alice', 'Session d’Alice'],
  ['Hélène', 'Session d’Hélène'],
  ['Hassan', 'Session de Hassan'],
  ['Yves', 'Session d’Yves'],
  ['Yann de Oliveira', 'Session de Yann de Oliveira'],
])('French joins "de" to %s as it is spoken', (name, text) => {
  expect(i18n.t('shifts.of', { name, lng: 'fr' })).toBe(text);
});
