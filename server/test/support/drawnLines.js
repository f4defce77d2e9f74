import { getDocumentProxy } from 'unpdf';

// Dots and accents are drawn a little above or below their line.
const SAME_LINE = 8;

// PDF.js turns a right-to-left word back into reading order.
const asDrawn = ({ str, dir }) =>
  dir === 'rtl' && /\p{L}/u.test(str) ? [...str].reverse().join('') : str;

/** The lines of a PDF's first page as they are drawn, from left to right whatever the script. */
export const drawnLines = async bytes => {
  const page = await (await getDocumentProxy(new Uint8Array(bytes))).getPage(1);
  const { items } = await page.getTextContent({ disableNormalization: true });
  const lines = [];
  for (const item of items.filter(({ str }) => str)) {
    const y = item.transform[5];
    if (lines.length === 0 || Math.abs(lines.at(-1).y - y) > SAME_LINE) {
      lines.push({ y, text: '' });
    }
    lines.at(-1).text += asDrawn(item);
  }
  // A missing letter's box has no character.
  return lines.map(({ text }) => text.replace(/\p{Cc}/gu, '').trim());
};
