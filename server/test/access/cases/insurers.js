import { openInsurance } from '../../support/insurers.js';
import { BOOKKEEPERS } from '../who.js';

const COVER_SETTERS = ['pharmacist', ...BOOKKEEPERS];
const COVER_READERS = ['cashier', ...COVER_SETTERS];

const reason = 'A slip';

const withInsurer = (allow, request) => ({
  allow,
  tenantWide: true,
  prepare: async ({ pharmacy }) => request(await openInsurance(pharmacy)),
});

const onCover = (allow, bodyOf) =>
  withInsurer(allow, ({ patient, insurer }) => ({
    path: `/patients/${patient.id}/cover`,
    body: bodyOf?.(insurer),
  }));

const afterSale = (allow, request) => ({
  ...withInsurer(allow, async desk => request(desk, await desk.sellInsured())),
  tenantWide: false,
});

const onClaim = request => afterSale(BOOKKEEPERS, async ({ claim }) => request(await claim()));

const onPayment = request =>
  afterSale(BOOKKEEPERS, async ({ receive }) => request(await receive('5')));

export default {
  'GET /insurers': withInsurer(COVER_READERS, ({ insurer }) => ({ hides: insurer.id })),
  'GET /insurers/:id': withInsurer(BOOKKEEPERS, ({ insurer }) => ({
    path: `/insurers/${insurer.id}`,
  })),
  'GET /insurers/:id/statement': afterSale(BOOKKEEPERS, ({ insurer }, sale) => ({
    path: `/insurers/${insurer.id}/statement`,
    hides: sale.id,
  })),
  'POST /insurers': { allow: COVER_SETTERS, prepare: () => ({ body: { name: 'Casco Mutual' } }) },
  'PATCH /insurers/:id': withInsurer(BOOKKEEPERS, ({ insurer }) => ({
    path: `/insurers/${insurer.id}`,
    body: { archived: true },
  })),
  'GET /patients/:id/cover': onCover(COVER_READERS),
  'PUT /patients/:id/cover': onCover(COVER_SETTERS, ({ id }) => ({
    insurerId: id,
    memberNo: 'CM-4471',
    percent: '80',
  })),
  'DELETE /patients/:id/cover': onCover(COVER_SETTERS),
  'GET /unclaimed-sales': afterSale(BOOKKEEPERS, ({ insurer, branch }) => ({
    path: `/unclaimed-sales?insurerId=${insurer.id}&branchId=${branch.id}`,
  })),
  'POST /claims': afterSale(BOOKKEEPERS, ({ insurer, branch }) => ({
    body: { insurerId: insurer.id, branchId: branch.id },
  })),
  'GET /claims': onClaim(({ id }) => ({ hides: id })),
  'GET /claims/:id': onClaim(({ id }) => ({ path: `/claims/${id}` })),
  'POST /claims/:id/answers': onClaim(({ id, lines: [{ saleId }] }) => ({
    path: `/claims/${id}/answers`,
    body: { answers: [{ saleId, outcome: 'short', paid: '5', rest: 'rebill' }] },
  })),
  'POST /claims/:id/cancel': onClaim(({ id }) => ({
    path: `/claims/${id}/cancel`,
    body: { reason },
  })),
  'POST /sales/:id/insurer-moves': afterSale(BOOKKEEPERS, async ({ insurer, finance }, sale) => ({
    path: `/sales/${sale.id}/insurer-moves`,
    body: {
      fromInsurerId: insurer.id,
      insurerId: (await finance.post('/insurers', { name: 'Pine State' })).id,
    },
  })),
  'POST /insurer-payments': afterSale(BOOKKEEPERS, ({ insurer, branch }) => ({
    body: { insurerId: insurer.id, branchId: branch.id, amount: '5', method: 'bank' },
  })),
  'GET /insurer-payments/:id': onPayment(({ id }) => ({ path: `/insurer-payments/${id}` })),
  'POST /insurer-payments/:id/cancel': onPayment(({ id }) => ({
    path: `/insurer-payments/${id}/cancel`,
    body: { reason },
  })),
};
