import { TASK_KINDS } from '@ambervial/domain/overviewTasks';
import { z } from 'zod';
import { decimal, id, instant, plainDate } from '../../../http/replies.js';

const taskPart = z.object({
  count: z.int(),
  branchId: id.optional(),
  since: instant.optional(),
  date: plainDate.optional(),
  toPack: z.int().optional(),
  out: z.int().optional(),
  recallId: id.optional(),
  productName: z.string().optional(),
  batchNo: z.string().optional(),
});

const task = z.object({
  kind: z.enum(TASK_KINDS),
  count: z.int(),
  amount: decimal.optional(),
  parts: z.array(taskPart),
});

const debt = z.object({ amount: decimal, overdue: decimal });

const figures = z.object({
  sold: decimal,
  soldWeekAgo: decimal,
  month: z.object({ revenue: decimal, margin: decimal }),
  receivable: debt,
  payable: debt,
  days: z.array(z.object({ date: plainDate, sold: decimal })),
  branches: z.array(
    z.object({
      id,
      name: z.string(),
      saleCount: z.int(),
      sold: decimal,
      openSince: plainDate.nullable(),
      lastClose: z.object({ date: plainDate, diff: decimal }).nullable(),
    }),
  ),
});

export const overviewReply = z
  .object({
    date: plainDate,
    tasks: z.array(task),
    figures: figures.optional(),
    checklist: z.record(z.string(), z.boolean()).optional(),
  })
  .meta({ id: 'StaffOverview' });
