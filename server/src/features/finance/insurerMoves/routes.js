import { insurerMoveSchema } from '@ambervial/domain/schemas/insurers';
import { canWrite } from '../../../http/access.js';
import { saleReply } from '../../sales/receipts/replies.js';
import { moveShare } from './moveShare.js';

export default [
  {
    call: 'POST /sales/:id/insurer-moves',
    summary: 'Moves an insurer’s share of a sale, less its refunds, to another insurer',
    access: canWrite('finance'),
    creates: true,
    body: insurerMoveSchema,
    reply: saleReply,
    handle: ({ staff, params, body }) => moveShare(staff, params.id, body),
  },
];
