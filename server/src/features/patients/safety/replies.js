import { SEVERITIES } from '@ambervial/domain/safety/reference';
import { ALERT_KINDS } from '@ambervial/domain/safety/runChecks';
import { z } from 'zod';
import { id, instantText, plainDate } from '../../../http/replies.js';

const name = z.string();

// The allergy or the medicine that an item meets.
const other = z.object({
  name,
  isShared: z.boolean(),
  isItem: z.boolean().optional(),
  productId: id.optional(),
  substance: name.optional(),
});

const particulars = z.object({
  by: z.enum(['substance', 'class', 'crossReaction', 'name', 'supply']),
  substance: name,
  className: name,
  other,
  note: z.string(),
  suppliedOn: plainDate,
  branchName: name,
  days: z.int(),
  dueOn: plainDate,
  egfr: z.object({ value: z.number(), takenAt: instantText }),
  reason: z.string(),
  lastReason: z.string(),
});

export const alertReply = z
  .object({
    key: z.string(),
    kind: z.enum(ALERT_KINDS),
    severity: z.enum(SEVERITIES),
    needsReason: z.boolean(),
    name,
    productIds: z.array(id),
    sources: z.array(z.string()),
    ...particulars.partial().shape,
  })
  .meta({ id: 'Alert' });

export const checksReply = z.object({
  alerts: z.array(alertReply),
  unchecked: z.array(
    z.object({
      kind: z.enum(['allergy', 'product', 'medicine']),
      name,
      productId: id.optional(),
      apartFrom: z.array(name),
    }),
  ),
  allergiesAsked: z.boolean(),
  takesNow: z.array(
    z.object({
      name,
      isShared: z.boolean(),
      productId: id.optional(),
      suppliedOn: plainDate.optional(),
      repeatsLeft: z.int().optional(),
    }),
  ),
});

export const cartCheckReply = z.object({ askPharmacist: z.boolean(), needsReason: z.boolean() });
