import { hash } from 'node:crypto';

/** Bytes as the server's use cases get an uploaded file. */
export const asUpload = (bytes, originalname) => ({
  originalname,
  sha256: hash('sha256', bytes),
  read: async () => bytes,
});
