import { pageQuery } from '@ambervial/domain/schemas/fields';
import { ownPairSchema, productSubstancesSchema } from '@ambervial/domain/schemas/safety';
import { wholeList } from '../../../db/wholeList.js';
import { canRead, canWrite } from '../../../http/access.js';
import { noContent, pageOf } from '../../../http/replies.js';
import { currentReference } from '../drugReference/currentReference.js';
import { findOwnProduct } from '../products/findOwnProduct.js';
import { addOwnPair, listOwnPairs, removeOwnPair } from './ownPairs.js';
import { correctSubstances, forgetCorrection, readSubstances } from './productSubstances.js';
import { ownPairReply, productSubstancesReply, substanceReply } from './replies.js';

export default [
  {
    call: 'GET /substances',
    summary: 'Every substance of the drug reference',
    access: canRead('patients'),
    reply: pageOf(substanceReply),
    handle: async () => wholeList((await currentReference()).substances),
  },
  {
    call: 'GET /products/:id/substances',
    summary:
      'A product’s substances, whether it may hold more, and whether a pharmacist chose them',
    access: canRead('patients'),
    reply: productSubstancesReply,
    handle: async ({ staff, params }) => readSubstances(await findOwnProduct(staff, params.id)),
  },
  {
    call: 'PUT /products/:id/substances',
    summary: 'Corrects a product’s substances',
    access: canWrite('patients'),
    body: productSubstancesSchema,
    reply: productSubstancesReply,
    handle: ({ staff, params, body }) => correctSubstances(staff, params.id, body),
  },
  {
    call: 'DELETE /products/:id/substances',
    summary: 'Goes back to the substances that the product’s names show',
    access: canWrite('patients'),
    reply: productSubstancesReply,
    handle: ({ staff, params }) => forgetCorrection(staff, params.id),
  },
  {
    call: 'GET /own-pairs',
    summary: 'The interactions that the pharmacy has added to the reference',
    access: canRead('patients'),
    query: pageQuery,
    reply: pageOf(ownPairReply),
    handle: ({ staff, query }) => listOwnPairs(staff, query),
  },
  {
    call: 'POST /own-pairs',
    summary: 'Adds an interaction between two substances, for every branch',
    access: canWrite('patients'),
    creates: true,
    body: ownPairSchema,
    reply: ownPairReply,
    handle: ({ staff, body }) => addOwnPair(staff, body),
  },
  {
    call: 'DELETE /own-pairs/:id',
    summary: 'Removes one of the pharmacy’s own interactions',
    access: canWrite('patients'),
    reply: noContent,
    handle: ({ staff, params }) => removeOwnPair(staff, params.id),
  },
];
