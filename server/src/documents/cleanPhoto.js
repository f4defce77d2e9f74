import { Refusal } from '@ambervial/domain/errors';
import { LIMITS } from '@ambervial/domain/limits';
import { MINUTE_MS } from '@ambervial/domain/time';
import sharp from 'sharp';
import { currentCaller } from '../currentCaller.js';
import { fairQueue } from '../fairQueue.js';

const PHOTO_FORMATS = ['jpeg', 'png', 'webp'];

// No photo is decoded twice, and the cache would keep its pixels.
sharp.cache(false);

// Each takes one of the four threads that also check passwords and PINs. A photo that must be decoded whole
// takes up to 200 MB and some seconds, so a camera's never waits for one of those.
const inTurnByRows = fairQueue({ atOnce: 1, waitMs: MINUTE_MS });
const inTurnWhole = fairQueue({ atOnce: 1, waitMs: MINUTE_MS });

const refuse = (reason, values) => {
  throw new Refusal(`orders.refusal.${reason}`, values, { field: 'image' });
};

const refuseAsUnreadable = () => refuse('notAPhoto');

// The header alone is read first, so our own limits apply before any pixel is decoded.
const openPhoto = async upload =>
  sharp(await upload.read(), { limitInputPixels: false, failOn: 'error' });

const isDecodedWhole = ({ format, isProgressive }) => isProgressive || format === 'webp';

const checkHeader = header => {
  const { format, width, height } = header;
  const megapixels = isDecodedWhole(header)
    ? LIMITS.progressiveMegapixels
    : LIMITS.prescriptionMegapixels;
  if (!PHOTO_FORMATS.includes(format)) {
    refuseAsUnreadable();
  }
  if (width * height > megapixels * 1e6) {
    refuse('tooManyPixels', { megapixels });
  }
  if (Math.max(width, height) > LIMITS.photoSide) {
    refuse('sideTooLong', { pixels: LIMITS.photoSide });
  }
};

const redraw = async (photo, longestSide) => {
  const { data, info } = await photo
    .autoOrient()
    .resize(longestSide, longestSide, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 85 })
    .toBuffer({ resolveWithObject: true })
    .catch(refuseAsUnreadable);
  return { image: data, width: info.width, height: info.height };
};

/** Draws an upload again as an upright JPEG, which leaves its tags and anything hidden in it behind. */
export const cleanPhoto = async (upload, longestSide) => {
  const { key } = currentCaller();
  const redrawn = await inTurnByRows(key, async () => {
    const photo = await openPhoto(upload);
    const header = await photo.metadata().catch(refuseAsUnreadable);
    checkHeader(header);
    return isDecodedWhole(header) ? undefined : redraw(photo, longestSide);
  });
  return redrawn ?? inTurnWhole(key, async () => redraw(await openPhoto(upload), longestSide));
};
