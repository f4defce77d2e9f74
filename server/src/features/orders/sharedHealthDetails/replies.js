import { z } from 'zod';
import { Profile } from '../../../db/models/index.js';
import { fieldsOf, instant } from '../../../http/replies.js';
import { medicineUseReply } from '../../health/medicines/replies.js';
import { latestResultsReply } from '../../health/programs/replies.js';

const content = z
  .object({
    ...fieldsOf(Profile, 'allergies'),
    // Details that 0.1.0 or 0.2.0 stored have no dates.
    medicines: z.array(medicineUseReply.partial({ startDate: true, endDate: true })),
    results: latestResultsReply,
  })
  .meta({ id: 'HealthDetails' });

export const previewReply = z.object({ content, fingerprint: z.string() });

export const sharedDetailsReply = z.object({ content, sharedAt: instant });
