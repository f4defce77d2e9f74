import { z } from 'zod';
import { Order, PrescriptionPhoto } from '../../../db/models/index.js';
import { fieldsOf } from '../../../http/replies.js';

export const photoReply = z
  .object({ ...fieldsOf(PrescriptionPhoto, 'id orderId width height'), path: z.string() })
  .meta({ id: 'PrescriptionPhoto' });

export const reviewedPhotoReply = photoReply.extend({
  earlierUses: z.array(z.object(fieldsOf(Order, 'number status submittedAt'))),
});
