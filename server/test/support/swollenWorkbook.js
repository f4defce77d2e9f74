import { randomBytes } from 'node:crypto';
import { MEGABYTE } from '@ambervial/domain/limits';
import { zipSync } from 'fflate';

const DIRECTORY_ENTRY = 'PK\x01\x02';
const UNPACKED_SIZE_AT = 24;

/** A small ZIP file that gives its sheet this many megabytes. */
export const swollenWorkbook = megabytes => {
  const zip = Buffer.from(zipSync({ 'xl/worksheets/sheet1.xml': randomBytes(MEGABYTE) }));
  zip.writeUInt32LE(megabytes * MEGABYTE, zip.lastIndexOf(DIRECTORY_ENTRY) + UNPACKED_SIZE_AT);
  return zip;
};
