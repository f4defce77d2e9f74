import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { redraw, redrawInChildProcess } from '../../src/documents/redrawPhoto.js';

const START_OF_SCAN = Buffer.from([0xff, 0xda]);
const TOO_HEAVY = { code: 'orders.refusal.photoTooHeavy', field: 'image' };

const blank = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: 'ivory' } });

const progressive = (width, height) => blank(width, height).jpeg({ progressive: true }).toBuffer();

const withLastScanRepeated = (jpeg, times) => {
  const scan = Buffer.from(jpeg.subarray(jpeg.lastIndexOf(START_OF_SCAN), -2));
  // As a first pass over every bit, the scan may come again without a warning from the decoder.
  scan[9] = 0;
  return Buffer.concat([jpeg.subarray(0, -2), ...Array(times).fill(scan), jpeg.subarray(-2)]);
};

test('a progressive JPEG that would take minutes to decode is stopped at the time limit', async () => {
  const content = withLastScanRepeated(await progressive(3000, 3000), 300000);
  await assert.rejects(redrawInChildProcess({ content, longestSide: 480, seconds: 1 }), TOO_HEAVY);
});

test('a photo that is decoded row by row is stopped at the time limit', async () => {
  // Drawn at a far larger size than it is stored, so that the file is quick to make.
  const content = Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="30000" height="30000"/>`,
  );
  await assert.rejects(redraw({ content, longestSide: 30000, seconds: 1 }), TOO_HEAVY);
});

test('a child process gives the photo, or says that it is damaged', async () => {
  const content = await progressive(800, 600);
  const bounds = { longestSide: 400, seconds: 60 };

  const { image, ...size } = await redrawInChildProcess({ content, ...bounds });
  assert.deepEqual(size, { width: 400, height: 300 });
  assert.equal((await sharp(image).metadata()).width, 400);
  await assert.rejects(redrawInChildProcess({ content: content.subarray(0, 100), ...bounds }), {
    code: 'orders.refusal.notAPhoto',
    field: 'image',
  });
});
