import { found } from '@ambervial/domain/errors';
import { col, fn } from 'sequelize';
import { currentCaller } from '../../../currentCaller.js';
import { everyRow } from '../../../db/everyRow.js';
import { PrescriptionPhoto } from '../../../db/models/index.js';
import { LongBase64 } from '../../../documents/jsonReply.js';
import { paceTransfer } from '../../../http/paceTransfer.js';

// Base64 takes three bytes at a time, so slices of whole threes join up.
const SLICE_BYTES = 3 * 30000;

const readSlice = async (id, start) => {
  const lines = fn('encode', fn('substring', col('image'), start, SLICE_BYTES), 'base64');
  const photo = await PrescriptionPhoto.findByPk(id, {
    attributes: [[fn('replace', lines, '\n', ''), 'text']],
    raw: true,
  });
  // If the photo is deleted meanwhile, the download breaks off, and so cannot pass for a whole one.
  return found(photo).text;
};

async function* base64Of(id, size) {
  for (let start = 1; start <= size; start += SLICE_BYTES) {
    const slice = await readSlice(id, start);
    await paceTransfer(currentCaller().key, slice.length);
    yield slice;
  }
}

/** The photos that `options` find, as a download has them. `ownerField` says what each belongs to. */
export async function* exportPhotos(ownerField, options) {
  const photos = everyRow(PrescriptionPhoto.unscoped(), {
    ...options,
    attributes: ['id', ownerField, 'createdAt', [fn('length', col('image')), 'size']],
    order: ['createdAt', 'id'],
    raw: true,
  });
  for await (const { size, ...photo } of photos) {
    yield { ...photo, jpegBase64: () => new LongBase64(base64Of(photo.id, size)) };
  }
}
