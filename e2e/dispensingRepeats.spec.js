import {
  backdateSupply,
  dispense,
  drawOf,
  handOver,
  openDispensary,
} from '../server/test/support/prescriptions.js';
import { createBatch, createStockedProduct } from '../server/test/support/products.js';
import { recall } from '../server/test/support/stock.js';
import { button, choose, dialog, fillIn, openTab, press, words } from './support/actions.js';
import { expect, test } from './support/fixtures.js';

const BARCODE = '4006381333931';

const openRecord = async page => {
  await openTab(page, 'Patients');
  await press(page, /^Samuel/);
};

test('a repeat starts from its last generic, and refuses expired and recalled packs', async ({
  openTablet,
}) => {
  const pharmacy = await openDispensary(
    { repeats: 5 },
    { name: 'Istin', genericName: 'Amlodipine' },
  );
  const { pharmacist, patient, item } = pharmacy;
  const generic = await createStockedProduct(pharmacy, {
    name: 'Amlodipine',
    strength: '5 mg',
    packSize: 28,
    barcode: BARCODE,
  });
  const first = await dispense(pharmacist, patient, [
    { ...drawOf(item), substituteProductId: generic.id },
  ]);
  await handOver(pharmacist, first);
  await backdateSupply(first, 26);
  await createBatch(pharmacy, generic, { batchNo: 'OLD', expiresInDays: -40 });
  await createBatch(pharmacy, generic, { batchNo: 'BAD' });
  await recall(pharmacist, { productId: generic.id, batchNo: 'BAD' });
  const page = await openTablet(pharmacist);
  await openRecord(page);
  await press(page, 'Repeat');
  await expect(words(page, 'In place of Istin 5 mg')).toBeVisible();

  for (const [lot, cause] of [
    ['OLD', /expired/],
    ['BAD', /recalled/],
  ]) {
    await expect(button(page, 'Label and set aside')).toBeEnabled();
    await page.keyboard.type(`010${BARCODE}10${lot}\n`);
    await expect(words(page, cause)).toBeVisible();
    await expect(button(page, 'Label and set aside')).toBeDisabled();
    await press(page, 'Leave it out');
  }
});

test('typed allergies outlast a turn of the tablet, and a typed prescriber is not dropped unasked', async ({
  openTablet,
}) => {
  const { pharmacist } = await openDispensary();
  const page = await openTablet(pharmacist);
  await openRecord(page);
  await press(page, 'New prescription');
  await press(page, 'Yes');
  await dialog(page).getByRole('textbox').fill('Codeine');
  await page.setViewportSize({ width: 800, height: 1280 });
  await press(page, 'Save');
  await expect(words(page, /Allerg.*Codeine/)).toBeVisible();

  await fillIn(page, { Prescriber: 'Dr Amara Sesay' });
  await press(page, 'Add a medicine');
  await press(dialog(page), /^Amlodipine/);
  await expect(words(page, 'This prescription may be on file already')).toBeVisible();
  await press(page, 'Remove Amlodipine 5 mg');
  await press(page, 'Add a repeat');
  await choose(dialog(page), /^Amlodipine/);
  await press(page, 'Label and set aside');
  await press(page, 'Supply only the repeats');
  await expect(words(page, '28 set aside')).toBeVisible();
});
