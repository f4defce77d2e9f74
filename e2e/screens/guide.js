import { expect } from '@playwright/test';
import { dialog } from '../support/actions.js';

/** Layout follows `onLayout`, which takes a few frames. */
const afterLayout = page =>
  page.evaluate(async () => {
    await document.fonts.ready;
    for (let frame = 0; frame < 3; frame++) {
      await new Promise(resolve => requestAnimationFrame(() => setTimeout(resolve)));
    }
  });

/** What steps work with. Controls are looked for in the top dialog if one is open. */
export const createGuide = (page, texts, { trouble }) => {
  const loading = page.getByRole('progressbar', { name: texts.pattern('common.loading') });
  const scope = async () => ((await dialog(page).isVisible()) ? dialog(page) : page);

  const settle = async () => {
    await afterLayout(page);
    await (trouble === 'loading' || expect(loading).toHaveCount(0));
  };
  const click = async (role, name) => {
    await (await scope()).getByRole(role, { name }).first().click();
    await settle();
  };

  return { page, loading, scope, settle, click, pattern: texts.pattern };
};
