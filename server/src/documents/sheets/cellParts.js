import { Refusal } from '@ambervial/domain/errors';
import { MEGABYTE } from '@ambervial/domain/limits';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

const MOST_UNPACKED_BYTES = 200 * MEGABYTE;
const HOLDS_CELLS =
  /^xl\/(workbook|styles|sharedStrings|worksheets\/[^/]+|_rels\/workbook)\.xml(\.rels)?$/;

// Other ways to write the same, for what ExcelJS would misread.
const RESPELLINGS = [
  // It knows no tag with a prefix.
  [/<(\/?)x:/g, '<$1'],
  // It drops a format's backslashes, which turns 0\m\g into a date and 0\% into a hundred times as much.
  [
    /(?<=formatCode=")[^"]*/g,
    code =>
      code.replace(/&quot;.*?&quot;|\\(.)/g, (all, sign) => (sign ? `&quot;${sign}&quot;` : all)),
  ],
  // It would put such a workbook's dates four years early.
  [/date1904="true"/g, 'date1904="1"'],
];

const respelled = bytes =>
  strToU8(RESPELLINGS.reduce((xml, respelling) => xml.replace(...respelling), strFromU8(bytes)));

/** A workbook without its pictures, charts and comments. One that unpacks to too much is refused before it is unpacked. */
export const cellParts = content => {
  let size = 0;
  const filter = ({ name, originalSize }) => {
    size += HOLDS_CELLS.test(name) ? originalSize : 0;
    if (size > MOST_UNPACKED_BYTES) {
      throw new Refusal('imports.tooHeavy');
    }
    return HOLDS_CELLS.test(name);
  };
  const parts = Object.entries(unzipSync(content, { filter }));
  return zipSync(Object.fromEntries(parts.map(([name, bytes]) => [name, respelled(bytes)])), {
    level: 0,
  });
};
