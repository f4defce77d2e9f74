import { LIMITS, MEGABYTE } from '@ambervial/domain/limits';
import { MINUTE_MS } from '@ambervial/domain/time';
import { currentCaller } from '../currentCaller.js';
import { fairQueue } from '../fairQueue.js';
import { photoRefusal, readHeader, redraw, redrawInChildProcess } from './redrawPhoto.js';

const PHOTO_FORMATS = ['jpeg', 'png', 'webp'];

// A photo takes one of the four threads that also check passwords and PINs.
const inTurnByRows = fairQueue({ atOnce: 1, waitMs: MINUTE_MS });
// One that must be decoded whole takes up to 200 MB and some seconds, so a camera's never waits for one of those.
const inTurnWhole = fairQueue({ atOnce: 1, waitMs: MINUTE_MS });

// A new buffer for each large photo would set off a full garbage collection, which pauses every call.
const byRowsBuffer = Buffer.alloc(LIMITS.prescriptionMegabytes * MEGABYTE);

const isDecodedWhole = ({ format, isProgressive }) => isProgressive || format === 'webp';

const checkHeader = header => {
  const { format, width, height } = header;
  const megapixels = isDecodedWhole(header)
    ? LIMITS.progressiveMegapixels
    : LIMITS.prescriptionMegapixels;
  if (!PHOTO_FORMATS.includes(format)) {
    throw photoRefusal('notAPhoto');
  }
  if (width * height > megapixels * 1e6) {
    throw photoRefusal('tooManyPixels', { megapixels });
  }
  if (Math.max(width, height) > LIMITS.photoSide) {
    throw photoRefusal('sideTooLong', { pixels: LIMITS.photoSide });
  }
};

/** Draws an upload again as an upright JPEG, which leaves its tags and anything hidden in it behind. */
export const cleanPhoto = async (upload, longestSide) => {
  const { key } = currentCaller();
  const readPhoto = async into => ({
    content: await upload.read(into),
    longestSide,
    seconds: LIMITS.photoSeconds,
  });
  const redrawn = await inTurnByRows(key, async () => {
    const photo = await readPhoto(byRowsBuffer);
    const header = await readHeader(photo.content);
    checkHeader(header);
    return isDecodedWhole(header) ? undefined : redraw(photo);
  });
  return redrawn ?? inTurnWhole(key, async () => redrawInChildProcess(await readPhoto()));
};
