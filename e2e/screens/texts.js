import { readdirSync, readFileSync } from 'node:fs';
import { basename } from 'node:path';

const PLURAL = /_(zero|one|many|other)$/;

const flatten = (tree, prefix) =>
  Object.entries(tree).flatMap(([name, value]) =>
    typeof value === 'string'
      ? { key: `${prefix}.${name}`.replace(PLURAL, ''), text: value }
      : flatten(value, `${prefix}.${name}`),
  );

const readFolder = folder =>
  readdirSync(folder)
    .filter(file => file.endsWith('.json'))
    .flatMap(file =>
      flatten(JSON.parse(readFileSync(new URL(file, folder), 'utf8')), basename(file, '.json')),
    );

const sourceOf = ({ text }) =>
  text
    .split(/{{.*?}}/)
    .map(part => part.replace(/[.*+?^${}()|[\]\\]/g, '\\$&').replace(/\s+/g, '\\s+'))
    .join('.+');

/** The app's texts in one language. A key's `pattern` matches its text, whatever fills the blanks. */
export const textsIn = language => {
  const entries = ['src/i18n', 'domain/messages'].flatMap(folder =>
    readFolder(new URL(`../../${folder}/${language}/`, import.meta.url)),
  );

  const areas = new Set(entries.map(({ key }) => key.split('.')[0]));

  return {
    isKey: word => areas.has(word.match(/^(\w+)\.(?!csv|xlsx)\w/)?.[1]),
    isOurs: words => entries.some(({ text }) => text === words),
    pattern: (key, ending = '$') => {
      const forms = entries.filter(entry => entry.key === key);
      if (forms.length === 0) {
        throw new Error(`There is no text for ${key}`);
      }
      return new RegExp(`^(${forms.map(sourceOf).join('|')})${ending}`);
    },
  };
};
