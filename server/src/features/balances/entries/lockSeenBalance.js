import { Conflict } from '@ambervial/domain/errors';
import Big from 'big.js';
import { lockBalance } from './queries.js';
import { readBalance } from './readBalances.js';

/** Locks a balance and gives it. It must still be the `expectedBalance`, if there is one. */
export const lockSeenBalance = async (staff, partyId, expectedBalance) => {
  await lockBalance(partyId);
  const { balance } = await readBalance(staff, { partyId });
  if (!Big(expectedBalance ?? balance).eq(balance)) {
    throw new Conflict('balances.moved', {}, { details: { balance } });
  }
  return balance;
};
