import { createProduct, createStockedProduct } from '../server/test/support/products.js';
import { openCounter } from '../server/test/support/sales.js';
import { button, press, setSurroundings, words } from './support/actions.js';
import { holdAnswers } from './support/faultyNetwork.js';
import { expect, test } from './support/fixtures.js';
import { cartLine, charge, pay, tillSearch, whenCatalogueIsStored } from './support/till.js';

const SEARCH = /\/products\?.*q=/;

const openTill = async openTablet => {
  const pharmacy = await openCounter();
  for (const strength of ['5 mg', '10 mg', '15 mg', '25 mg']) {
    await createStockedProduct(pharmacy, { name: 'Zinc', strength, price: '1234.50', qty: 12345 });
  }
  await createProduct(pharmacy, { name: 'Zinc oxide', strength: '20%' });
  await createStockedProduct(pharmacy, { name: 'Adhesive tape', sku: 'ZINC' });
  const page = await openTablet(pharmacy.cashier);
  await whenCatalogueIsStored(page);
  return { ...pharmacy, page };
};

test('a search shows the tablet’s matches at once, and the server’s answer moves none of them', async ({
  openTablet,
}) => {
  const { page } = await openTill(openTablet);
  const release = await holdAnswers(page, SEARCH);
  await tillSearch(page).fill('zinc');
  const tiles = button(page, /^Zinc/).and(page.locator('[aria-busy]'));
  const places = () =>
    tiles.evaluateAll(all =>
      all.map(tile => {
        const { x, y } = tile.getBoundingClientRect();
        return [tile.innerText.split('\n')[0], x, y];
      }),
    );
  await expect(tiles).toHaveCount(5);
  const before = await places();

  release();
  await expect(button(page, /^Adhesive tape/)).toBeVisible();
  await expect(button(page, /^Zinc oxide.*Out of stock/)).toBeVisible();
  expect(await places()).toEqual(before);
});

test('a tile that is tapped before its stock is known is checked, and Enter adds none', async ({
  openTablet,
}) => {
  const { page, cashier } = await openTill(openTablet);
  await holdAnswers(page, SEARCH);
  await tillSearch(page).fill('oxide');
  await expect(button(page, /^Zinc 25/)).toBeHidden();
  await press(page, /^Zinc oxide/);
  await expect(page.getByRole('alert')).toContainText(/Zinc oxide/);
  await expect(cartLine(page, 'Zinc')).toBeHidden();

  await tillSearch(page).fill('parac');
  await expect(button(page, /^Paracetamol/)).toHaveAttribute('aria-busy', 'true');
  await page.keyboard.press('Enter');
  await press(page, /^Paracetamol/);
  await charge(page);
  await pay(page, ['Cash']);
  expect((await cashier.get('/sales')).items).toMatchObject([{ total: '2.40' }]);
});

test('a typo shows no earlier tile and no "Nothing matches" while the server is asked', async ({
  openTablet,
}) => {
  const { page } = await openTill(openTablet);
  await tillSearch(page).fill('zinc');
  await expect(button(page, /^Zinc oxide.*Out of stock/)).toBeVisible();
  const release = await holdAnswers(page, SEARCH);
  await tillSearch(page).fill('paracetmol');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await expect(button(page, /^Zinc/)).toHaveCount(0);

  release();
  await expect(button(page, /^Paracetamol/)).toBeVisible();
});

test('a pharmacist who never opened POS has its prices offline', async ({ openTablet }) => {
  const { pharmacist } = await openCounter();
  const page = await openTablet(pharmacist, { onOverview: true });
  await whenCatalogueIsStored(page);
  await setSurroundings(page, { offline: true });
  await page.reload();
  await page.getByRole('tab', { name: 'POS' }).click();
  await expect(words(page, 'possibly stale')).toBeVisible();
  await expect(button(page, /^Paracetamol.*\$2\.40/)).toBeVisible();
});
