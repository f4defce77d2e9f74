import { expect } from '@playwright/test';
import { fillIn, heading, openTab, press, words } from './actions.js';
import { charge, pay } from './till.js';

/** The first tile or row whose words include these. */
export const item = (page, name) => page.getByRole('button', { name }).first();

export const todayCard = (page, title) => page.getByRole('group', { name: title });

export const addToCart = async (page, name) => {
  await fillIn(page, { 'Search by brand or generic name': name });
  await expect(heading(page, 'Browse')).toBeHidden();
  await press(page, new RegExp(`^Add ${name}.* to cart$`));
};

export const photographPrescription = async page => {
  await press(page, 'Use camera');
  await press(page, 'Take photo');
  await expect(words(page, 'Attached')).toBeVisible();
};

/** Submits the checkout, and gives the order's title, such as "Order 12". */
export const submitOrder = async page => {
  await press(page, 'Submit order');
  return heading(page, /^Order \d+$/).innerText();
};

export const openAsStaff = async (page, tabs, orderTitle) => {
  for (const tab of tabs) {
    await openTab(page, tab);
  }
  await item(page, new RegExp(`${orderTitle}\\b`)).click();
};

export const handOver = async (till, orderTitle) => {
  await openAsStaff(till, ['Orders', 'Ready'], orderTitle);
  await press(till, 'Hand over');
  await charge(till);
  await pay(till, ['Cash']);
};
