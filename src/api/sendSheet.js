import { MINUTE_MS } from '@ambervial/domain/time';
import { TIMEOUT_MS } from './client';

// The server is silent while it reads a file, which may take it a minute.
const READING_TIMEOUT_MS = MINUTE_MS + TIMEOUT_MS;

const asText = value => (typeof value === 'string' ? value : JSON.stringify(value));

/** The request that uploads a spreadsheet with the choices made about it. */
export const sendSheet = (url, { file, ...choices }) => ({
  url,
  method: 'POST',
  upload: {
    field: 'file',
    file,
    fields: Object.fromEntries(
      Object.entries(choices)
        .filter(([, value]) => value !== undefined && value !== null)
        .map(([name, value]) => [name, asText(value)]),
    ),
    idleTimeoutMs: READING_TIMEOUT_MS,
  },
});
