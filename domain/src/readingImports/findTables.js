import { Refusal } from '../errors.js';
import { LIMITS } from '../limits.js';
import { bareWord, cellExcerpt, cellText } from '../sheets/cellText.js';
import { findTable } from '../sheets/findTable.js';
import { candidateColumns } from '../sheets/guessColumns.js';
import { FIELD_TYPES, READING_VOCABULARY } from './vocabulary.js';

const fieldsIn = cells => candidateColumns(cells.map(cellExcerpt), READING_VOCABULARY);

export const hasDates = ({ date, time }) => Boolean(date ?? time);

export const hasValues = columns =>
  [...Object.keys(FIELD_TYPES), 'value'].some(field => columns[field]);

const isFilled = cells => cells.some(cellText);

const isHeader = cells =>
  !cells.some(cell => /^\d/.test(cellText(cell))) &&
  cells.filter(cellText).length > 1 &&
  hasDates(fieldsIn(cells));

/** Cuts a sheet at each header that differs from the last. One that only repeats it is blanked. */
const sectionsOf = sheet => {
  const sections = [{ start: 0, rows: [] }];
  sheet.forEach((cells, index) => {
    const section = sections.at(-1);
    if (!isHeader(cells)) {
      section.rows.push(cells);
    } else if (!section.header) {
      section.header = cells;
      section.rows.push(cells);
    } else if (bareWord(section.header.join()) === bareWord(cells.join())) {
      section.rows.push([]);
    } else {
      sections.push({ start: index, header: cells, rows: [cells] });
    }
  });
  return sections.filter(({ header, rows }) => rows.findLast(isFilled) !== header);
};

// Beside PAD, the French PAS is a systolic pressure and not steps.
const withFrenchSystolic = ({ steps, ...columns }) =>
  bareWord(steps).startsWith('pas') && columns.diastolic && columns.systolic === undefined
    ? { ...columns, systolic: steps }
    : { ...columns, ...(steps !== undefined && { steps }) };

// Beside a column for each type, "Reading" numbers the rows and "Type" is about something else.
const withOneLayout = columns => {
  const { type, value, ...others } = columns;
  return value && !hasValues({ ...others, pulse: null }) ? columns : others;
};

const tableOf = ({ start, rows }, choices) => {
  const table = findTable(rows, READING_VOCABULARY, choices);
  return {
    ...table,
    columns: withOneLayout(withFrenchSystolic(table.columns)),
    headerLine: table.headerLine && table.headerLine + start,
    rows: table.rows.map(({ line, cells }) => ({ line: line + start, cells })),
  };
};

/**
 * The tables of a sheet, since some apps write one for each type. The first is the one that `choices` are about,
 * and the columns of the others are guessed.
 */
export const findTables = (sheet, choices = {}) => {
  const sections = choices.hasHeader === false ? [] : sectionsOf(sheet);
  const main = sections.find(({ header }) => header && hasValues(fieldsIn(header))) ?? sections[0];
  const tables = [
    tableOf(main ?? { start: 0, rows: sheet }, choices),
    ...sections.filter(section => section !== main).map(section => tableOf(section)),
  ];
  if (tables.reduce((count, table) => count + table.rows.length, 0) > LIMITS.importRows) {
    throw new Refusal('imports.tooManyRows', { limit: LIMITS.importRows });
  }
  return tables;
};
