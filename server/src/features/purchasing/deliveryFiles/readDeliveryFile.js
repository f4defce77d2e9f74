import { matchInvoiceRows } from '@ambervial/domain/procurement/matchInvoiceRows';
import { wordProblem } from '@ambervial/domain/sheets/problemOf';
import { col, fn, Op, where } from 'sequelize';
import { DeliveryLine, Product } from '../../../db/models/index.js';
import { readInChildProcess } from '../../../documents/sheets/readInChildProcess.js';
import { withBarcode } from '../../catalogue/products/withBarcode.js';
import { productIdsBeginning } from './queries.js';

const read = (task, upload, input) =>
  readInChildProcess(import.meta.resolve('./readerTasks.js'), task, { upload, ...input });

/** Gives each row the `chosenProductId` that staff last chose for its wording in a file from this supplier. */
const withEarlierChoices = async ({ tenantId }, supplierId, rows) => {
  const lines = await DeliveryLine.findAll({
    attributes: ['supplierWording', 'productId'],
    where: { supplierWording: rows.map(row => row.wording) },
    include: { association: 'delivery', attributes: [], where: { tenantId, supplierId } },
    order: [['delivery', 'number']],
  });
  const chosen = new Map(lines.map(line => [line.supplierWording, line.productId]));
  return rows.map(row => ({ ...row, chosenProductId: chosen.get(row.wording) }));
};

const findCandidates = async (staff, rows) => {
  const all = field => rows.flatMap(row => row[field] ?? []);
  const skus = all('sku').map(sku => sku.toUpperCase());
  return Product.ofTenant(staff).findAll({
    where: {
      archived: false,
      [Op.or]: [
        withBarcode(...all('barcode'), ...skus),
        where(fn('upper', col('sku')), { [Op.in]: skus }),
        { id: all('chosenProductId') },
        { id: await productIdsBeginning(staff.tenantId, all('name')) },
      ],
    },
    raw: true,
  });
};

export const previewDeliveryFile = (file, choices) => read('preview', file, { choices });

/** Accounts for every row of a supplier's file: among the `rows`, matched to a product or not, or those `leftOut`. */
export const readDeliveryFile = async (staff, file, { supplierId, ...choices }, t) => {
  const { currency } = staff.tenant;
  const { rows: asRead, leftOut, skippedSheets } = await read('rows', file, { choices, currency });
  const rows = supplierId ? await withEarlierChoices(staff, supplierId, asRead) : asRead;
  const word = problem => wordProblem(problem, t, 'deliveries.field');

  return {
    rows: matchInvoiceRows(rows, await findCandidates(staff, rows)).map(row => ({
      ...row,
      problems: row.problems.map(word),
    })),
    leftOut: leftOut.map(row => ({ ...row, problem: word(row.problem) })),
    skippedSheets,
  };
};
