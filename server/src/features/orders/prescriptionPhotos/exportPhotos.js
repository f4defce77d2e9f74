import { found } from '@ambervial/domain/errors';
import { col, fn } from 'sequelize';
import { currentCaller } from '../../../currentCaller.js';
import { inTransaction } from '../../../db/connection.js';
import { everyRow } from '../../../db/everyRow.js';
import { PrescriptionPhoto } from '../../../db/models/index.js';
import { LongText } from '../../../documents/jsonReply.js';
import { fairQueue } from '../../../fairQueue.js';

// PostgreSQL writes 57 bytes to a line of base64, so slices of whole lines join up.
const SLICE_BYTES = 57 * 2048;

// Several quick readers at once would keep the event loop full.
const inTurn = fairQueue({ atOnce: 1 });

const readSlice = async (id, start) => {
  const slice = fn('encode', fn('substring', col('image'), start, SLICE_BYTES), 'base64');
  const photo = await PrescriptionPhoto.findByPk(id, { attributes: [[slice, 'text']], raw: true });
  // If the photo is deleted meanwhile, the download breaks off, and so cannot pass for a whole one.
  return found(photo).text;
};

async function* base64Of(id, size) {
  for (let start = 1; start <= size; start += SLICE_BYTES) {
    // The connection comes first, or one caller's wait for it would hold up every other download.
    yield await inTransaction(() => inTurn(currentCaller().key, () => readSlice(id, start)));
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
    yield { ...photo, jpegBase64: () => new LongText(base64Of(photo.id, size)) };
  }
}
