import { z } from 'zod';
import { AuditLog, CashMove, Shift, ShiftCorrection } from '../../../db/models/index.js';
import { decimal, fieldsOf, id, instantText } from '../../../http/replies.js';
import { methodFlows } from '../takings/replies.js';

const staffName = z.string();

const figures = z.object({
  ...fieldsOf(Shift, 'id membershipId tillDate openingFloat countedCash'),
  staffName,
  expectedCash: decimal.nullable(),
  diff: decimal.nullable(),
});

export const shiftRowReply = figures.extend(fieldsOf(Shift, 'branchId startedAt endedAt'));

export const shiftReply = shiftRowReply
  .extend({
    ...fieldsOf(Shift, 'floatSource countedBy note'),
    counterName: staffName.nullable(),
    flowCount: z.int(),
    cash: methodFlows.element.omit({ method: true }).nullable(),
    cashMoves: z.array(
      z.object({
        ...fieldsOf(CashMove, 'id direction amount reason at'),
        staffName,
        cancelReason: z.string().nullable(),
      }),
    ),
    corrections: z.array(
      z.object({
        ...fieldsOf(ShiftCorrection, 'id figure formerAmount amount floatSource reason at'),
        staffName,
      }),
    ),
    drawerOpenings: z.array(z.object({ ...fieldsOf(AuditLog, 'id at'), staffName })),
  })
  .meta({ id: 'Shift' });

export const drawerOpeningReply = z.object({ id });

export const openShiftReply = z.object({
  shift: z.object(fieldsOf(Shift, 'id tillDate startedAt')).nullable(),
});

export const tillShifts = z
  .object({
    items: z.array(figures.extend({ startedAt: instantText, endedAt: instantText.nullable() })),
    furtherFloats: decimal,
    cashOutside: decimal,
    cashOfLaterDays: decimal,
    diff: decimal,
  })
  .nullish();
