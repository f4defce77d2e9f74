import { Refusal } from '@ambervial/domain/errors';
import sharp from 'sharp';
import { inChildProcess } from './inChildProcess.js';

// No photo is decoded twice, and the cache would keep its pixels.
sharp.cache(false);

export const photoRefusal = (reason, values) =>
  new Refusal(`orders.refusal.${reason}`, values, { field: 'image' });

const unreadable = () => photoRefusal('notAPhoto');
const tooHeavy = () => photoRefusal('photoTooHeavy');

const refuse = error => {
  throw error.message.includes('timeout') ? tooHeavy() : unreadable();
};

// The header alone is read first, so our own limits apply before any pixel is decoded.
const open = content => sharp(content, { limitInputPixels: false, failOn: 'error' });

export const readHeader = content => open(content).metadata().catch(refuse);

/** Gives up after `seconds`, but looks at the clock only between rows. */
export const redraw = async ({ content, longestSide, seconds }) => {
  const { data, info } = await open(content)
    .timeout({ seconds })
    .autoOrient()
    .resize(longestSide, longestSide, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 85 })
    .toBuffer({ resolveWithObject: true })
    .catch(refuse);
  return { image: data, width: info.width, height: info.height };
};

export const TASKS = { redraw };

/**
 * For a photo that is decoded whole before its first row. A small JPEG can repeat its scans for a quarter of
 * an hour, and only ending the process stops that.
 */
export const redrawInChildProcess = input =>
  inChildProcess(
    { tasksUrl: import.meta.url, task: 'redraw', input },
    { timeoutMs: input.seconds * 1000, tooHeavy, unreadable },
  );
