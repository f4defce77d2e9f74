import { BULK } from './client';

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
  },
  ...BULK,
});
