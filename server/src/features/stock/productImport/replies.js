import { z } from 'zod';
import { ImportRefusal, ImportRow, ProductImport, StockBatch } from '../../../db/models/index.js';
import { fieldsOf } from '../../../http/replies.js';

const headers = z.array(z.string());

export const importPreview = z.object({
  hasHeader: z.boolean(),
  headerLine: z.int().nullable(),
  headers,
  columns: z.record(z.string(), z.string()),
  priceColumns: headers,
  samples: z.array(z.array(z.string())),
  withGaps: headers,
  rowCount: z.int(),
});

const note = z.object({ code: z.string(), message: z.string() });
const problem = note.extend({ field: z.string().optional() });

export const productImport = z
  .object({
    ...fieldsOf(
      ProductImport,
      `id branchId fileName status review created updated unchanged refused skipped noted
       lotsAdded lotsKept headerLine skippedSheets at`,
    ),
    progress: z.number(),
    ...problem.partial().shape,
  })
  .meta({ id: 'ProductImport' });

const fieldValue = z.union([z.string(), z.number(), z.boolean()]).nullable();

const change = z.object({
  field: z.string(),
  batchNo: z.string().optional(),
  from: fieldValue,
  to: fieldValue,
});

export const importRow = z.object({
  ...fieldsOf(ImportRow, 'line name outcome price rxRequired'),
  changes: z.array(change),
  lots: z.array(z.object(fieldsOf(StockBatch, 'batchNo expiry qty costPrice'))),
  notes: z.array(note),
});

export const importRefusal = problem.extend(fieldsOf(ImportRefusal, 'line name'));
