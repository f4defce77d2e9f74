// Controls are found as a screen reader finds them: by role and by their whole name, or a pattern.

const named = (scope, role, name) => scope.getByRole(role, { name, exact: true });

export const button = (scope, name) => named(scope, 'button', name);
export const field = (scope, label) =>
  scope.getByLabel(label, { exact: true }).filter({ visible: true });
export const heading = (scope, name) => named(scope, 'heading', name);

/** Text in view. Sections that are not open keep theirs in the page. */
export const words = (scope, text) => scope.getByText(text).filter({ visible: true }).first();

export const dialog = page => page.getByRole('dialog').last();

export const press = (scope, name) => button(scope, name).click();
export const choose = (scope, name) => named(scope, 'radio', name).click();

const QUICK_TAP_MS = 200;

/** Taps one spot again and again as a finger does, whatever comes to be there. */
export const tapQuickly = async (control, times = 2) => {
  const page = control.page();
  await control.hover();
  for (let tap = 0; tap < times; tap += 1) {
    await Promise.all([page.mouse.down(), page.mouse.up(), page.waitForTimeout(QUICK_TAP_MS)]);
  }
};

/** Opens a tab or rail item, whatever count follows its name. */
export const openTab = (page, name) =>
  page
    .getByRole('tab', { name: new RegExp(`^${name}(,| \\(|$)`) })
    .first()
    .click();

export const fillIn = async (scope, values) => {
  for (const [label, value] of Object.entries(values)) {
    await field(scope, label).fill(String(value));
  }
};

const openPicker = (page, label) =>
  page
    .getByRole('button', { name: `${label}: ` })
    .last()
    .click();

export const select = async (page, label, option) => {
  await openPicker(page, label);
  const search = dialog(page).getByRole('searchbox');
  await dialog(page).getByRole('radio').first().waitFor();
  if (await search.isVisible()) {
    await search.fill(option);
  }
  await dialog(page).getByRole('radio', { name: option }).first().click();
};

/** Sets a DateInput to '2027-03-01', '08:00' or '2027-03-01T08:00'. */
export const pickDate = async (page, label, value) => {
  await openPicker(page, label);
  const picker = page.getByRole('dialog', { name: label, exact: true });
  await picker.locator('input').fill(value);
  await press(picker, 'Done');
};

/** Changes the world around the tablet, such as `{offline: true}` or `{position}`. */
export const setSurroundings = (page, changes) =>
  page.evaluate(given => window.surroundings.set(given), changes);
export const getSurroundings = page => page.evaluate(() => window.surroundings.get());
