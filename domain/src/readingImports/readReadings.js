import { Refusal } from '../errors.js';
import { cellExcerpt, cellText } from '../sheets/cellText.js';
import { readRows, valuesReader } from '../sheets/readRows.js';
import { dateIn } from '../time.js';
import { hasDates, hasValues } from './findTables.js';
import { measuresReader } from './measuresOf.js';
import { settle } from './questions.js';
import { cellReader } from './readCell.js';
import { readZone } from './readMoment.js';
import { toReading } from './toReading.js';

const ZONE_IN_HEADER = /(?<![a-z])(UTC|GMT)( ?[+-][\d:]+)?(?![a-z])/i;

/** What keeps a table from being read with its columns, if anything. */
const columnProblem = ({ columns, candidates }) => {
  const [one, other] =
    Object.entries(candidates).find(
      ([field, headers]) => headers.length > 1 && columns[field] === undefined,
    )?.[1] ?? [];
  if (other) {
    return { code: 'health.file.twoColumns', values: { one, other } };
  }
  if (!hasDates(columns)) {
    return { code: 'health.file.noDateColumn' };
  }
  return hasValues(columns) ? undefined : { code: 'health.file.noValueColumn' };
};

/** A time column outweighs the time in a date column, which may be a mere midnight, but not a whole instant. */
const joinMoments = ({ date = {}, time = {} }) => {
  const isInstant = date.zone && date.time.hour + date.time.minute > 0;
  return isInstant || !time.time ? { ...time, ...date } : { date: date.date, ...time };
};

const readTable = table => {
  const { columns } = table;
  const readValues = valuesReader(table, cellReader);
  const measuresOf = measuresReader(columns);
  const [headerZone] = `${columns.date} ${columns.time}`.match(ZONE_IN_HEADER) ?? [];
  // A row that was sorted above the header is no title.
  const strays = table.above.filter(
    ({ cells }) =>
      cells.filter(cell => /^\d/.test(cellText(cell))).length * 2 >
      Math.max(2, cells.filter(cellText).length),
  );

  return readRows([...strays, ...table.rows], row => {
    const values = readValues(row.cells);
    const zone = values.zone ?? (headerZone && readZone(headerZone));
    const when = { zone, ...values.dayPart, ...joinMoments(values) };
    return { ...row, table, values, when, measures: measuresOf(values) };
  });
};

/** A spreadsheet set to the other order turns 03/04 into a date, swapped, and leaves 13/04 as text. */
const hasSwappedDates = rows => {
  const dates = rows.flatMap(row => row.when.date ?? []);
  return (
    dates.some(date => !date.isHeld && !(date.dayFirst && date.monthFirst)) &&
    dates.every(date =>
      date.isHeld ? date.dayFirst.slice(8) <= 12 : !(date.dayFirst && date.monthFirst),
    )
  );
};

const readingsOf = (row, { zone, mayBeSwapped, ...context }) => {
  const { user } = context.settled;
  if (user && row.values.user !== user) {
    throw new Refusal('health.file.otherUser');
  }
  if (row.measures.length === 0) {
    throw new Refusal(row.values.value ? 'health.file.noType' : 'health.file.noReading');
  }
  if (mayBeSwapped && row.when.date?.isHeld) {
    throw new Refusal('health.file.swapped', {}, { field: 'date' });
  }
  const when = { ...row.when, zone: row.when.zone ?? zone };
  return row.measures.map(measure => ({
    ...toReading(measure, { ...row, when }, context),
    line: row.line,
  }));
};

const describeRefused = ({ line, cells, table, problem }) => ({
  line,
  problem: {
    cell: table && cellExcerpt(cells[table.headers.indexOf(table.columns[problem.field])]),
    ...problem,
  },
});

/**
 * Reads a file's tables as `readings`, each with its `line`, and the rows that were `refused`. A row is taken whole or
 * not at all. While one of the `questions` has no answer, or there is a `problem`, nothing is read.
 */
export const readReadings = (tables, { answers = {}, zone, now }) => {
  const nothing = { questions: [], readings: [], refused: [] };
  const problem = columnProblem(tables[0]);
  if (problem) {
    return { ...nothing, problem };
  }
  const read = tables.map(readTable);
  const rows = read.flatMap(({ taken }) => taken);
  const { questions, settled } = settle(rows, answers, dateIn(now, zone));
  if (questions.some(question => !question.answer)) {
    return { ...nothing, questions };
  }

  const context = { settled, zone, now, mayBeSwapped: hasSwappedDates(rows) };
  const { taken, refused } = readRows(rows, row => readingsOf(row, context));
  return {
    questions,
    readings: taken.flat(),
    refused: [...read.flatMap(table => table.refused), ...refused]
      .map(describeRefused)
      .sort((one, other) => one.line - other.line),
  };
};
