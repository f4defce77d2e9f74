import { addSupplySchema, supplyQuerySchema } from '@ambervial/domain/schemas/refills';
import { signedIn } from '../../../http/access.js';
import { addSupply, dismissSupply, undoSupply } from './answerSupply.js';
import { listRefills } from './listRefills.js';
import { listSupplies } from './readSupplies.js';

export default [
  {
    call: 'GET /refills',
    summary: 'The product, branch and quantity to refill each of the caller’s medicines with',
    access: signedIn,
    handle: ({ person }) => listRefills(person),
  },
  {
    call: 'GET /supplies',
    summary: 'What one order, or the last week’s orders, brought home',
    access: signedIn,
    query: supplyQuerySchema,
    handle: ({ person, query }) => listSupplies(person, query),
  },
  {
    call: 'POST /supplies/:id/add',
    summary: 'Adds a supply to a medicine’s stock at home, once',
    access: signedIn,
    body: addSupplySchema,
    handle: ({ person, params, body }) => addSupply(person, params.id, body),
  },
  {
    call: 'POST /supplies/:id/undo',
    summary: 'Takes a supply out of the stock at home again',
    access: signedIn,
    handle: ({ person, params }) => undoSupply(person, params.id),
  },
  {
    call: 'POST /supplies/:id/dismiss',
    summary: 'Takes a supply’s card off Today',
    access: signedIn,
    handle: ({ person, params }) => dismissSupply(person, params.id),
  },
];
