import { deliveryFileSchema } from '@ambervial/domain/schemas/deliveries';
import { sheetSchema } from '@ambervial/domain/schemas/sheets';
import { sheetPreview, sheetUpload } from '../../../documents/sheets/sheetRoutes.js';
import { canWrite } from '../../../http/access.js';
import { previewDeliveryFile, readDeliveryFile } from './readDeliveryFile.js';
import { deliveryFile } from './replies.js';

export default [
  {
    call: 'POST /delivery-files/preview',
    summary: 'The headers, first rows and guessed columns of a supplier’s file; nothing is saved',
    access: canWrite('procurement'),
    upload: sheetUpload,
    body: sheetSchema,
    reply: sheetPreview,
    handle: ({ file, body }) => previewDeliveryFile(file, body),
  },
  {
    call: 'POST /delivery-files/rows',
    summary: 'The rows of a supplier’s file as a delivery’s lines; nothing is saved',
    access: canWrite('procurement'),
    upload: sheetUpload,
    body: deliveryFileSchema,
    reply: deliveryFile,
    handle: ({ staff, file, body, t }) => readDeliveryFile(staff, file, body, t),
  },
];
