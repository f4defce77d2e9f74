import { findTables } from '../../src/readingImports/findTables.js';
import { readReadings } from '../../src/readingImports/readReadings.js';

const NOW = Date.parse('2027-01-08T08:00Z');

/** Reads rows, each a list of cells or a line of them parted by |, for someone in `zone`. */
export const read = (rows, { zone = 'UTC', answers, ...choices } = {}) =>
  readReadings(
    findTables(
      rows.map(row => row.split?.('|') ?? row),
      choices,
    ),
    { answers, zone, now: NOW },
  );

const describe = ({ takenAt, untimed, type, value1, value2, unit, pulse, meal, note }) =>
  [
    takenAt.slice(0, untimed ? 10 : 16),
    type,
    value2 ? `${value1}/${value2}` : `${value1} ${unit}`,
    pulse,
    meal,
    note,
  ]
    .filter(Boolean)
    .join(' ');

/** What comes of the rows, in words: a problem, open questions, readings and refusals. */
export const outcomeOf = (rows, options) => {
  const { problem, questions, readings, refused } = read(rows, options);
  return [
    ...(problem ? [problem.code] : []),
    ...questions.filter(({ answer }) => !answer).map(({ name }) => `${name}?`),
    ...readings.map(describe),
    ...refused.map(row => `${row.line} ${row.problem.code}`),
  ];
};
