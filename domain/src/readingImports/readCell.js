import { Refusal } from '../errors.js';
import { readingSchema } from '../schemas/health.js';
import { refusingDamage } from '../sheets/cellReaders.js';
import { bareWord, cellExcerpt, cellText } from '../sheets/cellText.js';
import { candidateColumns } from '../sheets/guessColumns.js';
import { checkedBy } from '../sheets/readRows.js';
import { readMoment, readZone } from './readMoment.js';
import { POUNDS_PER_STONE, unitNamed } from './units.js';
import { FIELD_TYPES, READING_VOCABULARY } from './vocabulary.js';

const NOTHING = /^([\p{Pd}/?. ]+|n\/?a|null|nan)$/iu;
const STONES = /^(\d+) ?st(?:ones?)?(?: ?(\d+(?:\.\d+)?) ?(?:lbs?)?)?$/i;

const DAY_PARTS = {
  am: /^am$/,
  morning: /^(morning|(le)?matin|waking|reveil)$/,
  noon: /^(noon|midday|midi)$/,
  afternoon: /^(afternoon|apresmidi)$/,
  evening: /^(pm|evening|(le)?soir)$/,
  night: /^(night|bedtime|nuit|coucher)$/,
};
const MEALS = {
  before:
    /fasting|ajeun|(before|pre|avant)(a|the|le|un)?(meal|prandial|breakfast|lunch|dinner|repas|petit|dejeuner|diner)|^(before|pre|avant)$/,
  after:
    /(after|post|apres)(a|the|le|un)?(meal|prandial|breakfast|lunch|dinner|repas|petit|dejeuner|diner)|^(after|post|apres)$/,
};

const firstMatch = (patterns, cell) =>
  Object.keys(patterns).find(name => patterns[name].test(bareWord(cell)));

/** The `numbers` in a cell such as "120/80 mmHg", as they are written, and its `unit`. */
const readAmounts = cell => {
  const text = cellText(cell);
  const [, stones, pounds = 0] = text.match(STONES) ?? [];
  if (stones) {
    return { numbers: [stones * POUNDS_PER_STONE + Number(pounds)], unit: 'lb' };
  }
  const [, written = text, unit] =
    text.replace(/ (over|sur) /i, '/').match(/^(\P{L}*?[\d)](?:[eE]\+\d+)?) ?(\p{L}.*)?$/u) ?? [];
  const held = cell.isPercent ? cell : (cell.value ?? cell);
  return {
    numbers:
      typeof held === 'number'
        ? [held]
        : written.replace(/\)$/, '').split(/(?<=\d) ?[/\\(\p{Pd}] ?/u),
    unit: unit && unitNamed(unit),
  };
};

const readType = cell => {
  const fields = Object.keys(candidateColumns([cellExcerpt(cell)], READING_VOCABULARY));
  const type = fields.map(field => FIELD_TYPES[field]).find(Boolean);
  if (!type) {
    throw new Refusal('health.file.unknownType');
  }
  return type;
};

const READERS = {
  date: cell => readMoment(cell, { isTimeColumn: false }),
  time: cell => {
    const dayPart = firstMatch(DAY_PARTS, cell);
    const meal = firstMatch(MEALS, cell);
    return dayPart || meal ? { dayPart, meal } : readMoment(cell, { isTimeColumn: true });
  },
  dayPart: cell =>
    /\d[:h]\d/.test(cellText(cell))
      ? READERS.time(cell)
      : { dayPart: firstMatch(DAY_PARTS, cell), meal: firstMatch(MEALS, cell) },
  zone: cell => readZone(cellText(cell)),
  meal: cell => firstMatch(MEALS, cell),
  note: cell => checkedBy(readingSchema.shape.note, cellText(cell)),
  type: readType,
  unit: cell => unitNamed(cellExcerpt(cell)),
  user: cellExcerpt,
};

/** Makes the function that reads a filled cell of a field. A dash stands for an empty one. */
export const cellReader = field => {
  const read = refusingDamage(READERS[field] ?? readAmounts, { holdsDates: field in READERS });
  return cell => (NOTHING.test(cellText(cell)) ? undefined : read(cell));
};
