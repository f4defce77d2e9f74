import { repackSchema } from '@ambervial/domain/schemas/orders';
import { canRead, canWrite } from '../../../http/access.js';
import { actOnOrder } from '../tracking/actOnOrder.js';
import { staffOrderReply } from '../tracking/replies.js';
import { readPickList } from './pickList.js';
import { repackOrder } from './repackOrder.js';
import { pickListReply } from './replies.js';
import { unpackOrder } from './unpackOrder.js';

export default [
  {
    call: 'GET /orders/:id/pick-list',
    summary: 'The batches that a ready order holds, or those that left with a delivery',
    access: canRead('orders'),
    reply: pickListReply,
    handle: ({ staff, params }) => readPickList(staff, params.id),
  },
  {
    call: 'POST /orders/:id/repack',
    summary: 'Confirms that a ready order’s bag holds the lots now on its pick list',
    access: canWrite('orders'),
    body: repackSchema,
    reply: staffOrderReply,
    handle: actOnOrder(repackOrder),
  },
  {
    call: 'POST /orders/:id/unpack',
    summary: 'Confirms that the packs to take out of a cancelled order’s bag are out',
    access: canWrite('orders'),
    reply: staffOrderReply,
    handle: actOnOrder(unpackOrder),
  },
];
