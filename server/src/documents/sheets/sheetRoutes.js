import { LIMITS } from '@ambervial/domain/limits';
import { z } from 'zod';
import { plainDate } from '../../http/replies.js';

export const sheetUpload = { field: 'file', megabytes: LIMITS.importMegabytes };

const texts = z.array(z.string());

export const sheetPreview = z.object({
  hasHeader: z.boolean(),
  headerLine: z.int().nullable(),
  headers: texts,
  columns: z.record(z.string(), z.string().nullable()),
  samples: z.array(texts),
  withGaps: texts,
  rowCount: z.int(),
});

export const sheetQuestion = z.object({
  name: z.string(),
  line: z.int().optional(),
  cell: z.string().optional(),
  options: z.array(z.object({ value: z.string(), date: plainDate.optional() })),
  answer: z.string().optional(),
});

export const rowProblem = z.object({
  code: z.string(),
  message: z.string(),
  field: z.string().optional(),
});
