import { addDays } from '@ambervial/domain/time';
import { todayAt } from '../../src/features/pharmacy/branches/todayAt.js';
import { openCounter } from './sales.js';
import { sellAt } from './sellAt.js';
import { daysAgo, MIDDAY_ZONE } from './time.js';

/** A counter whose product costs 1.00. `day` and `expectedOn` count days from today. */
export const openBooks = async ({ takenYesterday } = {}) => {
  const shop = await openCounter({ price: '1.00' }, { branch: { timeZone: MIDDAY_ZONE } });
  if (takenYesterday) {
    await sellAt(shop, daysAgo(1), shop.product, takenYesterday);
  }
  const day = days => addDays(todayAt(shop.branch), days);
  const expectedOn = async days => (await shop.finance.get(`/till?date=${day(days)}`)).expectedCash;
  return { ...shop, day, expectedOn };
};
