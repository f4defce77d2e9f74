import { createPharmacy } from '../server/test/support/people.js';
import { openCount } from '../server/test/support/stocktakes.js';
import { button, choose, dialog, fillIn, openTab, press, words } from './support/actions.js';
import { expect, test } from './support/fixtures.js';

test('the review asks about what was booked since the count, and posts by the answers', async ({
  openTablet,
}) => {
  const pharmacy = await createPharmacy();
  const shelf = await openCount(pharmacy, { A: 30 });
  await shelf.count({ A: 27, B: 6 });
  const page = await openTablet(pharmacy.inventory);
  await openTab(page, 'Stocktakes');
  await press(page, 'Continue counting');
  await press(page, 'Review differences');
  await expect(button(page, 'Post stocktake')).toBeVisible();

  await shelf.adjust('missing', 3);
  await press(page, 'Check the questions');
  await expect(words(page, 'Lot A then has 27 on the shelf.')).toBeVisible();
  await press(page, 'Count again');
  await fillIn(page, { 'Lot A, exp. 31 Jan 2097': 24 });
  await press(page, 'Save count');
  await expect(words(page, 'Expected 27, counted 24')).toBeVisible();

  await shelf.deliver(6, 'B');
  await press(page, 'Check the questions');
  await expect(words(page, 'Lot B then has 6 on the shelf.')).toBeVisible();
  await choose(page, 'No');
  await expect(words(page, 'Lot B then has 12 on the shelf.')).toBeVisible();
  await press(page, 'Review differences');
  await press(page, 'Post stocktake');
  await expect(words(page, 'This takes 3 out of stock and adds 6.')).toBeVisible();
  await press(dialog(page), 'Post stocktake');

  await expect(words(page, 'Posted')).toBeVisible();
  expect(await shelf.readBooks()).toEqual({ A: 24, B: 12 });
});
