import { Refusal } from '../errors.js';
import { findTable } from '../sheets/findTable.js';
import { candidateColumns } from '../sheets/guessColumns.js';
import { previewOf } from '../sheets/previewOf.js';
import { problemOf } from '../sheets/problemOf.js';
import { readRows } from '../sheets/readRows.js';
import { birthDateColumn } from './birthDateColumn.js';
import { additionsTo, peopleIndex } from './matchPeople.js';
import { patientReader } from './patientReader.js';
import { PATIENT_VOCABULARY } from './vocabulary.js';

const NOTHING_READ = { people: [], refusals: [], questions: [], rowsRead: 0 };

const { words, keyOf } = PATIENT_VOCABULARY;
const rankOf = header => words.allergies.split(' ').indexOf(keyOf(header));

/** A list may spread allergies over several columns. All are read, so that none is lost. */
const withAllergyColumns = table => {
  const free = table.headers.filter(header => !Object.values(table.columns).includes(header));
  const spare = (candidateColumns(free, PATIENT_VOCABULARY).allergies ?? []).sort(
    (one, other) => rankOf(one) - rankOf(other),
  );
  const { allergies = spare.shift() ?? null } = table.columns;
  return {
    ...table,
    columns: { ...table.columns, allergies },
    furtherAllergies: allergies ? spare : [],
  };
};

/** One entry for each person, with all that their rows say. */
const joinRepeats = entries => {
  const seen = peopleIndex();
  return entries.filter(({ details }) => {
    const [first] = seen.find(details);
    if (first) {
      Object.assign(first, additionsTo(first, details));
    } else {
      seen.add(details);
    }
    return !first;
  });
};

const readTable = (table, answers, { today, asStored }) => {
  const { columns, headers, rows } = table;
  if (!columns.fullName && !columns.lastName) {
    return { problem: problemOf(new Refusal('patients.file.needsName')) };
  }
  const dobAt = headers.indexOf(columns.dob);
  const dates = rows.map(({ line, cells }) => ({ line, cell: cells[dobAt] }));
  const { read: readBirthDate, questions } = birthDateColumn(dates, answers, today);
  if (questions.some(question => !question.answer)) {
    return { questions };
  }

  const read = patientReader(table, readBirthDate);
  const { taken, refused } = readRows(rows, ({ line, cells }) => ({
    line,
    details: asStored(read(cells)),
  }));
  return {
    questions,
    people: joinRepeats(taken),
    refusals: refused.map(({ line, problem }) => ({ line, problem })),
    rowsRead: rows.length,
  };
};

/**
 * A sheet's `people` as `{line, details}` and its `refusals`, or else the `problem` or `questions` that come first.
 * `asStored` gives details their `phoneDigits`.
 */
export const readPatientList = (sheet, { answers = {}, ...choices }, context) => {
  const table = withAllergyColumns(findTable(sheet, PATIENT_VOCABULARY, choices));
  const used = [...Object.values(table.columns), ...table.furtherAllergies];
  return {
    ...previewOf(table),
    unread: table.headers.filter(header => !used.includes(header)),
    ...NOTHING_READ,
    ...readTable(table, answers, context),
  };
};
