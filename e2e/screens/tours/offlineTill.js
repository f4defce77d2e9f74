import { expect } from '@playwright/test';
import { setSurroundings } from '../../support/actions.js';
import { item, see, type } from '../steps.js';

const goOffline = async ({ page }) => {
  await expect.poll(() => page.evaluate(() => Object.keys(localStorage).join())).toMatch(/cursor/);
  await setSurroundings(page, { offline: true });
};

export default [
  {
    name: 'Offline till',
    login: 'cashier',
    stops: {
      'Pos: prices from the tablet': [
        goOffline,
        type('pos.search', 'ibu'),
        item('Ibuprofen'),
        type('pos.search', 'para'),
        see('pos.stale'),
      ],
    },
  },
];
