import { Refusal } from '@ambervial/domain/errors';
import { LIMITS } from '@ambervial/domain/limits';
import sharp from 'sharp';

const PHOTO_FORMATS = ['jpeg', 'png', 'webp'];

const refuseAsUnreadable = () => {
  throw new Refusal('orders.refusal.notAPhoto', {}, { field: 'image' });
};

/** Draws an upload again as an upright JPEG, which leaves its tags and anything hidden in it behind. */
export const cleanPhoto = async (bytes, longestSide) => {
  // The header alone is read first, so our own limit applies before any pixel is decoded.
  const photo = sharp(bytes, { limitInputPixels: false, failOn: 'error' });
  const { format, width, height } = await photo.metadata().catch(refuseAsUnreadable);
  const megapixels = LIMITS.prescriptionMegapixels;
  if (!PHOTO_FORMATS.includes(format)) {
    refuseAsUnreadable();
  }
  if (width * height > megapixels * 1e6) {
    throw new Refusal('orders.refusal.tooManyPixels', { megapixels }, { field: 'image' });
  }

  const { data, info } = await photo
    .autoOrient()
    .resize(longestSide, longestSide, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 85 })
    .toBuffer({ resolveWithObject: true })
    .catch(refuseAsUnreadable);
  return { image: data, width: info.width, height: info.height };
};
