import { branchIdsOf } from '@ambervial/domain/branchReach';
import { found } from '@ambervial/domain/errors';
import { queryRow, sql, when } from '../../../db/query.js';
import { queryPage } from '../../../db/queryPage.js';
import { csvReply } from '../../../documents/csvReply.js';

const importsOf = staff => sql`
  SELECT id, branch_id, file_name, status, review, problem, parts_saved::float / parts AS progress,
    created, updated, unchanged, refused, skipped, noted, lots_added, lots_kept, header_line, skipped_sheets, at
  FROM product_imports
  WHERE tenant_id = ${staff.tenantId} AND (branch_id IS NULL OR branch_id = ANY(${branchIdsOf(staff)}::uuid[]))`;

const describe = ({ code, values, field, cell }, t) =>
  field
    ? t(cell ? 'imports.atCell' : 'imports.atField', {
        field: t(`products.field.${field}`),
        cell,
        reason: t(code, values),
      })
    : t(code, values);

/** Puts the stored `problem` of an import or a row into the reader's language. */
export const worded = ({ problem, ...row }, t) => ({
  ...row,
  ...(problem && { code: problem.code, field: problem.field, message: describe(problem, t) }),
});

export const findImport = async (staff, id) =>
  found(await queryRow(sql`${importsOf(staff)} AND id = ${id}`));

export const listImports = (staff, page, t) =>
  queryPage(
    importsOf(staff),
    { by: ['at', 'id'], descending: true, toItem: run => worded(run, t) },
    page,
  );

const ROW_KINDS = {
  added: sql`(outcome = 'created' OR json_array_length(lots) > 0)`,
  changed: sql`outcome = 'updated'`,
  noted: sql`json_array_length(notes) > 0`,
  skipped: sql`outcome = 'skipped'`,
};

export const listRows = async (staff, id, { kind, ...page }, t) => {
  await findImport(staff, id);
  const toItem = row => ({
    ...row,
    notes: row.notes.map(note => ({ code: note.code, message: describe(note, t) })),
  });
  return queryPage(
    sql`
      SELECT line, name, outcome, price, rx_required, changes, lots, notes FROM import_rows
      WHERE import_id = ${id} ${when(kind, sql`AND ${ROW_KINDS[kind]}`)}`,
    { by: ['line'], toItem },
    page,
  );
};

export const listRefusals = async (staff, id, query, { t, language }) => {
  await findImport(staff, id);
  const readPage = page =>
    queryPage(
      sql`SELECT line, name, problem FROM import_refusals WHERE import_id = ${id}`,
      { by: ['line'], toItem: row => worded(row, t) },
      page,
    );

  return query.format === 'csv'
    ? csvReply({
        name: 'refused-rows.csv',
        language,
        readPage,
        columns: [
          { title: t('imports.line'), value: row => row.line },
          { title: t('products.field.name'), value: row => row.name },
          { title: t('imports.reason'), value: row => row.message },
        ],
      })
    : readPage(query);
};
