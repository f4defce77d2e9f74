import { isUtf8 } from 'node:buffer';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { pairKey, SEVERITIES } from '@ambervial/domain/safety/reference';
import Papa from 'papaparse';

const MOST_PROBLEMS = 20;

export const yearOf = source => source.match(/\b(19|20)\d\d\b/)?.[0];

const listOf = cell => (cell ? cell.split('|').flatMap(entry => entry.trim() || []) : []);

const unknown = (names, known, file) =>
  names.filter(name => !known.has(name)).map(name => `"${name}" is not in ${file}.csv`);

const TABLES = {
  classes: {
    columns: ['name', 'otherNames', 'mayCrossReactWith'],
    keyOf: row => row.name,
    read: ([name, otherNames, others]) => ({
      name,
      otherNames: listOf(otherNames),
      mayCrossReactWith: listOf(others),
    }),
    check: (row, keys) => unknown(row.mayCrossReactWith, keys.classes, 'classes'),
  },
  substances: {
    columns: ['name', 'otherNames', 'classes', 'kidneyCaution'],
    keyOf: row => row.name,
    read: ([name, otherNames, classes, kidneyCaution]) => ({
      name,
      otherNames: listOf(otherNames),
      classes: listOf(classes),
      kidneyCaution: { yes: true, no: false, '': false }[kidneyCaution.toLowerCase()],
    }),
    check: (row, keys) => [
      ...unknown(row.classes, keys.classes, 'classes'),
      row.kidneyCaution === undefined && 'kidneyCaution must be yes, no or empty',
    ],
  },
  interactions: {
    columns: ['a', 'b', 'severity', 'sources'],
    keyOf: row => pairKey(row.a, row.b),
    read: ([a, b, severity, sources]) => ({
      a,
      b,
      severity: severity.toLowerCase(),
      sources: listOf(sources),
    }),
    check: ({ a, b, severity, sources }, keys) => [
      ...unknown([a, b], keys.substances, 'substances'),
      !SEVERITIES.includes(severity) && `severity must be one of ${SEVERITIES.join(', ')}`,
      !(sources.length > 0 && sources.every(yearOf)) && 'each source needs a name and a year',
    ],
  },
};

const readLines = async (folder, table) => {
  const { columns, read } = TABLES[table];
  const bytes = await readFile(join(folder, `${table}.csv`));
  if (!isUtf8(bytes)) {
    throw new Error(`${table}.csv must be saved as UTF-8`);
  }
  const text = bytes.toString();
  const { data, errors } = Papa.parse(text.replace(/\r\n?/g, '\n'), {
    delimiter: text.match(/[,;\t]/)?.[0] ?? ',',
  });
  if (errors.length > 0) {
    throw new Error(`${table}.csv, line ${errors[0].row + 1}: ${errors[0].message}`);
  }
  const [header, ...lines] = data
    .map((cells, index) => ({ number: index + 1, cells: cells.map(cell => cell.trim()) }))
    .filter(line => line.cells.some(Boolean));
  const titles = header?.cells.map(title => title.toLowerCase()) ?? [];
  const places = columns.map(column => titles.indexOf(column.toLowerCase()));
  if (places.includes(-1) || lines.length === 0) {
    throw new Error(
      `${table}.csv must start with the columns ${columns.join(', ')}, and have rows`,
    );
  }
  return lines.map(({ number, cells }) => ({
    number,
    row: read(places.map(place => cells[place] ?? '')),
    isTooLong: cells.slice(titles.length).some(Boolean),
  }));
};

const findProblems = files => {
  const keys = {};
  return files.flatMap(([table, lines]) => {
    const { keyOf, check } = TABLES[table];
    keys[table] = new Map(lines.map(line => [keyOf(line.row), line.number]));
    return lines.flatMap(({ number, row, isTooLong }) => {
      const last = keys[table].get(keyOf(row));
      return [
        !keyOf(row) && 'the name is missing',
        last !== number && `it is repeated on line ${last}`,
        isTooLong && 'it has more cells than the header',
        ...check(row, keys),
      ]
        .filter(Boolean)
        .map(problem => `${table}.csv, line ${number}: ${problem}`);
    });
  });
};

const readFiles = folder =>
  Promise.all(Object.keys(TABLES).map(async table => [table, await readLines(folder, table)]));

const tablesOf = files =>
  Object.fromEntries(files.map(([table, lines]) => [table, lines.map(line => line.row)]));

/** The `{substances, classes, interactions}` in a folder's three CSV files. */
export const readTables = async folder => tablesOf(await readFiles(folder));

/** `readTables` for files from outside. It throws, naming the lines, if any row is wrong. */
export const readCheckedTables = async folder => {
  const files = await readFiles(folder);
  const problems = findProblems(files);
  if (problems.length > 0) {
    const summary = `Nothing was loaded. Problems found: ${problems.length}.`;
    throw new Error([...problems.slice(0, MOST_PROBLEMS), summary].join('\n'));
  }
  return tablesOf(files);
};
