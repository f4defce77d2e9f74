import { openBooks } from './finance.js';
import { sell, units } from './sales.js';

export const startShift = (client, openingFloat = '0', extra) =>
  client.post('/shifts', { openingFloat, ...extra });

export const countShift = (client, shift, countedCash, extra) =>
  client.post(`/shifts/${shift.id}/counts`, { countedCash, ...extra });

export const correctShift = (client, shift, figure, amount) =>
  client.post(`/shifts/${shift.id}/corrections`, { figure, amount, reason: 'Mistyped' });

export const moveCash = (client, shift, direction, amount) =>
  client.post('/cash-moves', { shiftId: shift.id, direction, amount, reason: 'The safe' });

export const cancelCashMove = (client, move) =>
  client.post(`/cash-moves/${move.id}/cancel`, { reason: 'Entered twice' });

/** `openBooks` with shifts turned on. `take` makes a cash sale of a whole amount. */
export const openShifts = async options => {
  const shop = await openBooks(options);
  await shop.admin.patch('/tenant', { shiftsEnabled: true });
  return {
    ...shop,
    take: (client, amount, extra) => sell(client, [units(shop.product, amount)], extra),
  };
};
