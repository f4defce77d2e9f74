import { DAY_MS } from './time.js';

/** How long the server can tell whether a write was saved. */
export const WRITE_KEPT_MS = 7 * DAY_MS;
