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

/** Opens the app in an API client's workspace, or signed out without one. `surroundings` sets the stand-ins, and `prepare` gets the page before it loads. */
export const openApp = async (
  browser,
  appUrl,
  client,
  { surroundings = {}, watch, prepare, ...options } = {},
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
  await page.goto(appUrl);
  return page;
};

/** An API client for one of the demo's logins, in its first role if it has one. */
export const demoLogin = async name => {
  const client = createClient(await createClient().post('/auth/sign-in', LOGINS[name]));
  const { profile, memberships } = await client.get('/me');
  return client.with({ ...LOGINS[name], profile, membershipId: memberships[0]?.id });
};
