import { createHmac } from 'node:crypto';

// A plain hash of six digits or of a network address could be reversed by trying them all.
export const keyedHash = (config, ...parts) =>
  createHmac('sha256', config.secretKey).update(parts.join('\n')).digest();
