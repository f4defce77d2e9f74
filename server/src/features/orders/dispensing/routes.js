import { branchOf } from '@ambervial/domain/branchReach';
import { dispensingSchema, shelvesQuerySchema } from '@ambervial/domain/schemas/prescriptions';
import { canWrite } from '../../../http/access.js';
import { pageOf } from '../../../http/replies.js';
import { staffOrderReply } from '../tracking/replies.js';
import { dispense } from './dispense.js';
import { listShelves } from './listShelves.js';
import { shelfReply } from './replies.js';

export default [
  {
    call: 'POST /dispensings',
    summary: 'Makes a ready order from a patient’s prescriptions. What the shelf lacks is owed',
    access: canWrite('patients'),
    creates: true,
    body: dispensingSchema,
    reply: staffOrderReply,
    handle: ({ staff, body }) => dispense(staff, body),
  },
  {
    call: 'GET /dispensing-shelves',
    summary: 'The prices and lots from which these products would be dispensed',
    access: canWrite('patients'),
    query: shelvesQuerySchema,
    reply: pageOf(shelfReply),
    handle: ({ staff, query }) => listShelves(branchOf(staff, query.branchId), query.productIds),
  },
];
