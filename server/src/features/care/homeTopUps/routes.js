import { addSupplySchema, supplyQuerySchema } from '@ambervial/domain/schemas/refills';
import { signedIn } from '../../../http/access.js';
import { pageOf } from '../../../http/replies.js';
import { addTopUp, dismissTopUp, undoTopUp } from './answerTopUp.js';
import { listRefills } from './listRefills.js';
import { listTopUps } from './readTopUps.js';
import { refill, topUp } from './replies.js';

export default [
  {
    call: 'GET /refills',
    summary: 'The product, branch and quantity to refill each of the caller’s medicines with',
    access: signedIn,
    reply: pageOf(refill),
    handle: ({ person }) => listRefills(person),
  },
  {
    call: 'GET /supplies',
    summary: 'What one order, or the last week’s orders, brought home',
    access: signedIn,
    query: supplyQuerySchema,
    reply: pageOf(topUp),
    handle: ({ person, query }) => listTopUps(person, query),
  },
  {
    call: 'POST /supplies/:id/add',
    summary: 'Adds a top-up to a medicine’s stock at home, once',
    access: signedIn,
    body: addSupplySchema,
    reply: topUp,
    handle: ({ person, params, body }) => addTopUp(person, params.id, body),
  },
  {
    call: 'POST /supplies/:id/undo',
    summary: 'Takes a top-up out of the stock at home again',
    access: signedIn,
    reply: topUp,
    handle: ({ person, params }) => undoTopUp(person, params.id),
  },
  {
    call: 'POST /supplies/:id/dismiss',
    summary: 'Takes a top-up’s card off Today',
    access: signedIn,
    reply: topUp,
    handle: ({ person, params }) => dismissTopUp(person, params.id),
  },
];
