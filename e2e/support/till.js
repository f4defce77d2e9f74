import { expect } from '@playwright/test';
import { button, choose, dialog, field, fillIn, press, words } from './actions.js';

export const tillSearch = page => field(page, 'Search or scan a barcode');

export const cartLine = (page, name) => page.getByRole('listitem').filter({ hasText: name });

export const storedCatalogue = page =>
  page.evaluate(() =>
    Object.entries(localStorage)
      .filter(([key]) => key.includes('/catalogue/'))
      .join(),
  );

export const whenCatalogueIsStored = page =>
  expect.poll(() => storedCatalogue(page)).toContain('/cursor');

/** Types a code and Enter wherever the focus is, as a keyboard-style scanner does. */
export const scan = async (page, code) => {
  await expect(tillSearch(page)).toBeFocused();
  await page.keyboard.type(`${code}\n`);
};

/** Taps a tile once the server has answered the search, so that no check of the line is under way afterwards. */
export const addToCart = async (page, name) => {
  await tillSearch(page).fill(name);
  await button(page, new RegExp(`^${name}`))
    .and(page.locator('[aria-busy=false]'))
    .first()
    .click();
  await expect(cartLine(page, name)).toBeVisible();
};

export const giveDiscount = async (page, percent) => {
  await press(page, 'Add discount');
  await fillIn(page, { 'Take off': percent });
  await press(page, 'Apply');
};

export const charge = page => press(page, /^Charge /);

const enterPin = async (page, { profile, pin }) => {
  await choose(dialog(page), new RegExp(`^${profile.fullName}`));
  await fillIn(page, { 'Approver’s PIN': pin });
};

/** Answers the dialog that follows Charge. `approver` is the client of whoever types their PIN. */
export const signOff = async (page, { approver, prescriptionRef }) => {
  if (prescriptionRef) {
    await fillIn(page, { 'Prescription reference': prescriptionRef });
  }
  if (approver) {
    await enterPin(page, approver);
  }
  await press(page, 'Approve');
};

/** Pays in parts such as `['Card', '40'], ['Cash']`. One without an amount covers the rest. */
export const pay = async (page, ...parts) => {
  for (const [method, amount] of parts) {
    await choose(dialog(page), method);
    if (amount) {
      await field(page, /^(Cash received|Amount)$/).fill(amount);
    }
    await press(page, /^(Add payment|Complete sale)$/);
  }
  await expect(words(page, 'Sale complete')).toBeVisible();
};

/** Refunds one unit of the product `name` from the receipt in view, or everything without a name. */
export const refundFromReceipt = async (page, { name, approver } = {}) => {
  await press(page, 'Refund');
  await press(page, name ? new RegExp(`^One more ${name}`) : 'Everything');
  await fillIn(page, { Reason: 'Bought by mistake' });
  if (approver) {
    await enterPin(page, approver);
  }
  await press(dialog(page), /^Refund /);
  await expect(words(page, 'Refund recorded')).toBeVisible();
};
