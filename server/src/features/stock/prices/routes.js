import { found } from '@ambervial/domain/errors';
import { pageQuery } from '@ambervial/domain/schemas/fields';
import { repricingSchema } from '@ambervial/domain/schemas/prices';
import { canRead, canWrite } from '../../../http/access.js';
import { pageOf } from '../../../http/replies.js';
import { applyRepricing, undoRepricing } from './applyRepricing.js';
import { previewRepricing } from './previewRepricing.js';
import { pageBelowCost, readCost } from './queries.js';
import { findRepricing, listRepricingLines, listRepricings } from './readRepricings.js';
import { productBelowCost, productCost, repricing, repricingLine } from './replies.js';

export default [
  {
    call: 'GET /products-below-cost',
    summary: 'The products that sell for less than some of their stock cost',
    access: canRead('inventory'),
    query: pageQuery,
    reply: pageOf(productBelowCost),
    handle: ({ staff, query }) => pageBelowCost(staff, query),
  },
  {
    call: 'GET /products/:id/cost',
    summary: 'What a product’s dearest pack in stock cost, or else the last that came',
    access: canRead('inventory'),
    reply: productCost,
    handle: async ({ staff, params }) => found(await readCost(staff, params.id)),
  },
  {
    call: 'GET /repricings',
    summary: 'The repricings that were applied, the latest first',
    access: canRead('inventory'),
    query: pageQuery,
    reply: pageOf(repricing),
    handle: ({ staff, query }) => listRepricings(staff, query),
  },
  {
    call: 'POST /repricings',
    summary:
      'Previews new prices for a category, a supplier’s products or all. No price changes yet',
    access: canWrite('inventory'),
    creates: true,
    body: repricingSchema,
    reply: repricing,
    load: 'bulk',
    handle: ({ staff, body }) => previewRepricing(staff, body),
  },
  {
    call: 'GET /repricings/:id',
    summary: 'One repricing',
    access: canRead('inventory'),
    reply: repricing,
    handle: ({ staff, params }) => findRepricing(staff, params.id),
  },
  {
    call: 'GET /repricings/:id/lines',
    summary: 'A repricing’s old and new prices, those below cost first',
    access: canRead('inventory'),
    query: pageQuery,
    reply: pageOf(repricingLine),
    handle: ({ staff, params, query }) => listRepricingLines(staff, params.id, query),
  },
  {
    call: 'POST /repricings/:id/apply',
    summary: 'Sets the previewed prices, unless one of them has changed since',
    access: canWrite('inventory'),
    reply: repricing,
    load: 'bulk',
    handle: ({ staff, params }) => applyRepricing(staff, params.id),
  },
  {
    call: 'POST /repricings/:id/undo',
    summary: 'Puts the earlier prices back, apart from any that were set since',
    access: canWrite('inventory'),
    reply: repricing,
    load: 'bulk',
    handle: ({ staff, params }) => undoRepricing(staff, params.id),
  },
];
