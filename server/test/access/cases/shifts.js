import { moveCash, startShift } from '../../support/shifts.js';
import { COUNTER_STAFF } from '../who.js';

const SHIFT_STAFF = [...COUNTER_STAFF, 'finance'];
const reason = 'Mistyped';

const turnOn = ({ admin }) => admin.patch('/tenant', { shiftsEnabled: true });

/** A case on an open shift: the caller's own, if they can have one. */
const onShift = request => ({
  allow: SHIFT_STAFF,
  prepare: async ({ pharmacy, caller }) => {
    await turnOn(pharmacy);
    const holder = caller === pharmacy.pharmacist ? caller : pharmacy.cashier;
    return request(await startShift(holder), holder);
  },
});

export default {
  'GET /open-shift': {
    allow: COUNTER_STAFF,
    prepare: ({ pharmacy }) => ({ path: `/open-shift?branchId=${pharmacy.branch.id}` }),
  },
  'GET /shifts': onShift(({ id }) => ({ hides: id })),
  'GET /shifts/:id': onShift(({ id }) => ({ path: `/shifts/${id}` })),
  'POST /shifts': {
    allow: COUNTER_STAFF,
    prepare: async ({ pharmacy }) => {
      await turnOn(pharmacy);
      return { body: { branchId: pharmacy.branch.id, openingFloat: '50' } };
    },
  },
  'POST /shifts/:id/counts': onShift(({ id }) => ({
    path: `/shifts/${id}/counts`,
    body: { countedCash: '0' },
  })),
  'POST /shifts/:id/corrections': onShift(({ id }) => ({
    path: `/shifts/${id}/corrections`,
    body: { figure: 'openingFloat', amount: '5', reason },
  })),
  'POST /drawer-openings': onShift(({ id, branchId }) => ({ body: { branchId, shiftId: id } })),
  'POST /cash-moves': onShift(({ id }) => ({
    body: { shiftId: id, direction: 'in', amount: '5', reason },
  })),
  'POST /cash-moves/:id/cancel': onShift(async (shift, holder) => {
    const { cashMoves } = await moveCash(holder, shift, 'in', '5');
    return { path: `/cash-moves/${cashMoves[0].id}/cancel`, body: { reason } };
  }),
};
