import { LOGINS } from '../../dev/seed/logins.js';
import { createClient } from '../../server/test/support/client.js';
import { VIEWPORTS } from './chromium.js';

const storedFor = ({ token, profileId, membershipId = null }) => ({
  keystore: { token, profileId },
  [`accounts/${profileId}/state/workspace`]: {
    chosen: 'true',
    membershipId: JSON.stringify(membershipId),
  },
});

/** Whenever staff land on Overview, goes on to the first section of their own work, such as the till. */
const passOverview = page => {
  const items = page.locator('[aria-orientation=vertical] > [role=tab]');
  return page.addLocatorHandler(
    items.first().and(page.locator('[aria-selected=true]')),
    // Clicked from within the page, since a dialog or the lock may cover the rail.
    () =>
      items.evaluateAll(tabs =>
        tabs.filter(tab => !tab.ariaLabel.startsWith('Messag'))[1]?.click(),
      ),
    { noWaitAfter: true },
  );
};

/**
 * Opens the app in an API client's workspace, or signed out without one. `surroundings` sets the stand-ins, and
 * `prepare` gets the page before it loads. Staff stay on their Overview only with `onOverview`.
 */
export const openApp = async (
  browser,
  appUrl,
  client,
  { surroundings = {}, watch, prepare, onOverview, ...options } = {},
) => {
  const stored = Object.entries({ surroundings, ...(client && storedFor(client)) });
  const localStorage = stored.map(([name, value]) => ({ name, value: JSON.stringify(value) }));
  const context = await browser.newContext({
    viewport: VIEWPORTS.landscape,
    locale: 'en-GB',
    timezoneId: client?.profile.timeZone ?? 'UTC',
    storageState: { cookies: [], origins: [{ origin: new URL(appUrl).origin, localStorage }] },
    ...options,
  });
  const page = await context.newPage();
  watch?.(page);
  await prepare?.(page);
  if (!onOverview) {
    await passOverview(page);
  }
  await page.goto(appUrl);
  return page;
};

/** An API client for one of the demo's logins, in its first role if it has one. */
export const demoLogin = async name => {
  const client = createClient(await createClient().post('/auth/sign-in', LOGINS[name]));
  const { profile, memberships } = await client.get('/me');
  return client.with({ ...LOGINS[name], profile, membershipId: memberships[0]?.id });
};
