import { constants, deflateRawSync } from 'node:zlib';
import { MEGABYTE } from '@ambervial/domain/limits';

const ENTRY_SIGNATURE = 0x04034b50;
const DEFLATED = 8;

/** A small ZIP entry whose sheet unpacks to this many megabytes of spaces. */
export const swollenWorkbook = megabytes => {
  const name = Buffer.from('xl/worksheets/sheet1.xml');
  const block = deflateRawSync(Buffer.alloc(MEGABYTE, ' '), {
    finishFlush: constants.Z_FULL_FLUSH,
  });
  const packed = Buffer.concat([...Array(megabytes).fill(block), deflateRawSync('')]);

  const header = Buffer.alloc(30);
  header.writeUInt32LE(ENTRY_SIGNATURE, 0);
  header.writeUInt16LE(DEFLATED, 8);
  header.writeUInt32LE(packed.length, 18);
  header.writeUInt32LE(megabytes * MEGABYTE, 22);
  header.writeUInt16LE(name.length, 26);
  return Buffer.concat([header, name, packed]);
};
