import { MINUTE_MS } from './time.js';

/** How long the server gives one statement of a report or of a bulk change. The app must not give up sooner. */
export const WORK_MS = { report: MINUTE_MS / 2, bulk: 5 * MINUTE_MS };
