import { constants } from 'node:zlib';
import compression from 'compression';

/**
 * A reply under the threshold crosses the link in one burst anyway.
 * A stream is flushed with each part, so that it never looks idle.
 */
export const compressReplies = compression({
  threshold: '8kb',
  flush: constants.Z_SYNC_FLUSH,
  brotli: { flush: constants.BROTLI_OPERATION_FLUSH },
});

/** Keeps this server, and any proxy, from compressing a reply. */
export const leaveUncompressed = response =>
  response.setHeader('Cache-Control', 'no-store, no-transform');
