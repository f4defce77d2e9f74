import { branchChoice } from '@ambervial/domain/schemas/fields';
import { signedIn } from '../../../http/access.js';
import { readShopFront } from './readShopFront.js';
import { shopFrontReply } from './replies.js';

export default [
  {
    call: 'GET /shop-front',
    summary:
      'What the person bought at a pharmacy before, and what sells there without a prescription',
    access: signedIn,
    query: branchChoice,
    reply: shopFrontReply,
    handle: ({ person, query }) => readShopFront(person, query.branchId),
  },
];
