import { join, prepared, queryRow, sql, unseen, when } from '../../../db/query.js';
import { queryPage } from '../../../db/queryPage.js';

const LAST_LETTER = '\u{10FFFF}';

const COLUMNS = sql`p.full_name, p.dob, p.sex, p.phone, p.phone_digits, p.address, p.profile_id`;

// A range, since a prepared plan cannot take ^@ to an index.
const startsWith = (column, start) =>
  sql`${column} BETWEEN ${unseen(start, 'text')} AND ${unseen(start + LAST_LETTER, 'text')}`;

// Words have no punctuation, so none holds a wildcard.
const hasAll = (column, words) =>
  sql`${column} LIKE ALL(${unseen(
    words.map(word => `% ${word}%`),
    'text[]',
  )}::text[])`;

const pageOf = (selects, page) =>
  queryPage(selects, { by: ['place', 'words', 'id'], isPrepared: true }, page);

/** A name's words, `apart` as they were written and `closed` up, and all its `words` as a record has them. */
export const readNameWords = name =>
  queryRow(
    prepared(sql`
    SELECT name_words(name) AS apart, closed_name_words(name) AS closed, all_name_words(name) AS words
    FROM ${unseen(name, 'text')} typed(name)`),
  );

// Maria Martin has two words that start with "mar", and is listed under the first alone.
const selectNamed = (tenantId, words, listedAlready) => {
  const [longest] = words.toSorted((one, other) => other.length - one.length);
  return sql`
    SELECT w.word AS place, w.words, w.patient_id AS id FROM patient_words w
    WHERE w.tenant_id = ${unseen(tenantId)} AND ${startsWith(sql`w.word`, longest)}
      AND ${hasAll(sql`w.words`, words)}
      AND strpos(w.words, ${unseen(` ${longest}`, 'text')}) = strpos(w.words, ' ' || w.word || ' ')
      ${when(listedAlready, sql`AND NOT ${hasAll(sql`w.words`, listedAlready ?? [])}`)}`;
};

const selectsByName = (tenantId, { apart, closed }) => [
  selectNamed(tenantId, apart),
  ...(closed.length < apart.length ? [selectNamed(tenantId, closed, apart)] : []),
];

const withRecords = named =>
  sql`SELECT named.*, ${COLUMNS} FROM (${named}) named, LATERAL (SELECT * FROM patients WHERE id = named.id LIMIT 1) p`;

/** Those with a word that starts with each typed one. A whole word comes before the longer ones that it starts. */
export const pageByName = ({ tenantId }, words, page) =>
  pageOf(selectsByName(tenantId, words).map(withRecords), page);

/** Those with the name who were born on one of the `dates`, or whose number has the `phoneStart` or the `phoneEnd`. */
export const pageByNumber = (
  { tenantId },
  { apart, closed, dates, phoneStart, phoneEnd },
  page,
) => {
  const reversed = sql`reverse(p.phone_digits)`;
  const ways = [
    ...dates.map(date => [sql`p.words`, sql`p.dob = ${unseen(date, 'date')}`]),
    phoneStart && [sql`p.phone_digits`, startsWith(sql`p.phone_digits`, phoneStart)],
    phoneEnd && [reversed, startsWith(reversed, [...phoneEnd].reverse().join(''))],
  ].filter(Boolean);

  let listedAlready = sql`false`;
  const selects = ways.map(([place, matches]) => {
    const select = sql`
      SELECT ${place} AS place, p.id, p.words, ${COLUMNS} FROM patients p
      WHERE p.tenant_id = ${unseen(tenantId)} AND ${matches} AND (${listedAlready}) IS NOT TRUE
        AND (${hasAll(sql`p.words`, apart)} OR ${hasAll(sql`p.words`, closed)})`;
    listedAlready = sql`${listedAlready} OR ${matches}`;
    return select;
  });
  return pageOf(selects, page);
};

/** A subquery for the ids of all that `pageByName` lists. */
export const selectIdsByName = (tenantId, words) =>
  sql`SELECT id FROM (${join(selectsByName(tenantId, words), ' UNION ALL ')}) named`;
