import { test as base, expect } from '@playwright/test';
import { serveBuiltPreview } from '../../dev/preview/servePreview.js';
import { seedOnce } from '../../dev/seed/seedOnce.js';
import { startTestServer } from '../../server/test/support/testServer.js';
import { openApp } from './openApp.js';

export { expect };

// The browser reports each refusal and dropped connection, which tests cause on purpose.
const NETWORK_NOISE = /Failed to load resource|WebSocket/;
// From within React Navigation and the toast library.
const LIBRARY_NOISE = /props\.pointerEvents is deprecated|"shadow\*" style props|useNativeDriver/;

export const test = base.extend({
  /** With `test.use({seeded: true})`, a file's tests get the demo data instead of an empty database. */
  seeded: [false, { scope: 'worker', option: true }],

  server: [
    async ({ seeded }, provide) => {
      const server = await startTestServer({ prepare: seeded ? seedOnce : undefined });
      const preview = await serveBuiltPreview(process.env.PREVIEW_DIR, {
        apiUrl: server.url,
        mailbox: server.mailbox,
      });
      await provide({ ...server, appUrl: preview.url });
      await preview.stop();
      await server.stop();
    },
    { scope: 'worker', auto: true, timeout: 120000 },
  ],

  /** Opens the app on a tablet of its own, as `openApp` does. Any warning in its console fails the test. */
  openTablet: async ({ browser, server }, provide) => {
    const pages = [];
    const problems = [];
    const watch = page => {
      pages.push(page);
      page.on('pageerror', error => problems.push(error.stack));
      page.on(
        'console',
        message => ['error', 'warning'].includes(message.type()) && problems.push(message.text()),
      );
    };

    await provide((client, options) =>
      openApp(browser, server.appUrl, client, { ...options, watch }),
    );
    await Promise.all(
      pages.map(page => page.isClosed() || page.unrouteAll({ behavior: 'ignoreErrors' })),
    );
    await Promise.all(pages.map(page => page.context().close()));
    expect(
      problems.filter(problem => !NETWORK_NOISE.test(problem) && !LIBRARY_NOISE.test(problem)),
    ).toEqual([]);
  },
});
