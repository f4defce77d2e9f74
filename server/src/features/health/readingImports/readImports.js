import { wordProblem } from '@ambervial/domain/sheets/problemOf';
import { Op } from 'sequelize';
import { findPage } from '../../../db/findPage.js';
import { MeasurementImport } from '../../../db/models/index.js';

/** An import or its preview, with its problems in the reader's language. */
export const describeImport = ({ problem, refusals, ...run }, t) => ({
  ...run,
  problem: problem && wordProblem(problem, t),
  refusals: refusals.map(row => ({
    line: row.line,
    ...wordProblem(row.problem, t, 'health.column'),
  })),
});

/** An import that added nothing has nothing to undo, and is left out. */
export const listImports = async (person, page, t) => {
  const { items, nextCursor } = await findPage(
    MeasurementImport.ofPerson(person),
    { where: { saved: { [Op.gt]: 0 } }, order: ['at', 'id'], descending: true, raw: true },
    page,
  );
  return { items: items.map(run => describeImport(run, t)), nextCursor };
};
