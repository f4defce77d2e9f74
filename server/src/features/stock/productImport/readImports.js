import { branchIdsOf } from '@ambervial/domain/branchReach';
import { found } from '@ambervial/domain/errors';
import { wordProblem } from '@ambervial/domain/sheets/problemOf';
import { col, fn, Op, where } from 'sequelize';
import { findPage } from '../../../db/findPage.js';
import { ImportRefusal, ImportRow, ProductImport } from '../../../db/models/index.js';
import { csvReply } from '../../../documents/csvReply.js';
import { canUndo } from './undo/canUndo.js';

const importsOf = staff =>
  ProductImport.within({
    tenantId: staff.tenantId,
    [Op.or]: [{ branchId: null }, { branchId: branchIdsOf(staff) }],
  });

const describeProblem = (problem, t) => wordProblem(problem, t, 'products.field');

export const describeImport = (run, t) => ({
  ...run.get(),
  progress: (run.status === 'undoing' ? run.partsUndone : run.partsSaved) / run.parts,
  canUndo: canUndo(run),
  ...(run.problem && describeProblem(run.problem, t)),
});

export const findImport = async (staff, id) => found(await importsOf(staff).findByPk(id));

export const listImports = async (staff, page, t) => {
  const { items, nextCursor } = await findPage(
    importsOf(staff),
    { order: ['at', 'id'], descending: true },
    page,
  );
  return { items: items.map(run => describeImport(run, t)), nextCursor };
};

const hasAny = list => where(fn('json_array_length', col(list)), Op.gt, 0);

const ROW_KINDS = {
  added: { [Op.or]: [{ outcome: 'created' }, hasAny('lots')] },
  changed: { outcome: 'updated' },
  noted: hasAny('notes'),
  skipped: { outcome: 'skipped' },
  kept: hasAny('kept'),
};

export const listRows = async (staff, importId, { kind, ...page }, t) => {
  await findImport(staff, importId);
  const { items, nextCursor } = await findPage(
    ImportRow.within({ importId }),
    { where: ROW_KINDS[kind], order: ['line'], raw: true },
    page,
  );
  const describeAll = problems => problems.map(problem => describeProblem(problem, t));
  const describeRow = row => ({
    ...row,
    notes: describeAll(row.notes),
    kept: describeAll(row.kept),
  });
  return { items: items.map(describeRow), nextCursor };
};

export const listRefusals = async (staff, importId, query, { t, language }) => {
  await findImport(staff, importId);
  const readPage = async page => {
    const { items, nextCursor } = await findPage(
      ImportRefusal.within({ importId }),
      { order: ['line'], raw: true },
      page,
    );
    return {
      items: items.map(row => ({ ...row, ...describeProblem(row.problem, t) })),
      nextCursor,
    };
  };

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
