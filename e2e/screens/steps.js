import { expect } from '@playwright/test';
import { words } from '../support/actions.js';

// A step is a function of the guide. These name controls by translation key, so a tour runs in either language.

const clicking = (role, ending) => key => guide => guide.click(role, guide.pattern(key, ending));

export const press = clicking('button');
export const choose = clicking('radio');
export const toggle = clicking('switch');
export const tab = clicking('tab', '(,| \\(|$)');
export const section = name => tab(`common.section.${name}`);

/** A row, tile or picker whose name begins with the key's text. */
export const open = clicking('button', '');

/** A row or tile whose name includes these words of the demo data. */
export const item = name => guide => guide.click('button', name);

export const type =
  (key, value) =>
  async ({ scope, pattern }) =>
    (await scope()).getByLabel(pattern(key)).filter({ visible: true }).first().fill(value);

export const see =
  key =>
  ({ page, pattern }) =>
    expect(words(page, pattern(key))).toBeVisible();

export const back = press('common.back');
export const close = press('common.close');
export const discard = press('common.discard.confirm');

export const chooseFile = (name, text) => async guide => {
  const [chooser] = await Promise.all([
    guide.page.waitForEvent('filechooser'),
    press('imports.chooseFile')(guide),
  ]);
  await chooser.setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(text) });
};
