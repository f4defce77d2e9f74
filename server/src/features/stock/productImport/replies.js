import { z } from 'zod';
import { ImportRefusal, ImportRow, ProductImport, StockBatch } from '../../../db/models/index.js';
import { rowProblem, sheetPreview } from '../../../documents/sheets/sheetRoutes.js';
import { fieldsOf } from '../../../http/replies.js';

export const importPreview = sheetPreview.extend({ priceColumns: z.array(z.string()) });

export const productImport = z
  .object({
    ...fieldsOf(
      ProductImport,
      `id branchId fileName status review created updated unchanged refused skipped noted
       lotsAdded lotsKept headerLine skippedSheets at withdrawn restored lotsTakenOut kept`,
    ),
    progress: z.number(),
    canUndo: z.boolean(),
    ...rowProblem.partial().shape,
  })
  .meta({ id: 'ProductImport' });

const fieldValue = z.union([z.string(), z.number(), z.boolean(), z.array(z.string())]).nullable();

const change = z.object({
  field: z.string(),
  batchNo: z.string().optional(),
  from: fieldValue,
  to: fieldValue,
});

export const importRow = z.object({
  ...fieldsOf(ImportRow, 'line name outcome price rxRequired'),
  changes: z.array(change),
  lots: z.array(
    z.object({
      ...fieldsOf(StockBatch, 'batchNo expiry qty costPrice'),
      looseQty: z.int().optional(),
    }),
  ),
  notes: z.array(rowProblem.omit({ field: true })),
  kept: z.array(rowProblem),
});

export const importRefusal = rowProblem.extend(fieldsOf(ImportRefusal, 'line name'));
