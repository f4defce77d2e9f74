import { constants } from 'node:zlib';
import compression from 'compression';

/**
 * A reply under the threshold crosses the link in one burst anyway. All that hold a secret are far under it,
 * so that their length tells nothing. A stream is flushed with each part, so that it never looks idle.
 */
export const compressReplies = compression({
  threshold: '8kb',
  flush: constants.Z_SYNC_FLUSH,
  brotli: { flush: constants.BROTLI_OPERATION_FLUSH },
});
