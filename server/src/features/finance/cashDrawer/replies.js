import { z } from 'zod';
import { decimal, id, plainDate } from '../../../http/replies.js';
import { tillShifts } from '../shifts/replies.js';
import { methodFlows } from '../takings/replies.js';

export const tillReply = z
  .object({
    branchId: id,
    date: plainDate,
    firstDate: plainDate,
    lastDay: plainDate,
    closedThrough: plainDate.nullable(),
    openingFloat: decimal,
    methods: methodFlows,
    shifts: tillShifts,
    expectedCash: decimal,
  })
  .meta({ id: 'Till' });
