import { z } from 'zod';
import { DayClose } from '../../../db/models/index.js';
import { fieldsOf } from '../../../http/replies.js';
import { tillShifts } from '../shifts/replies.js';
import { methodFlows } from '../takings/replies.js';

export const dayCloseReply = z
  .object({
    ...fieldsOf(
      DayClose,
      'id branchId date firstDate openingFloat expectedCash countedCash diff note membershipId at',
    ),
    methods: methodFlows,
    shifts: tillShifts,
    staffName: z.string(),
  })
  .meta({ id: 'DayClose' });
