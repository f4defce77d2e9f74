import { widthOf } from './fonts.js';
import { toSpan } from './letters.js';
import { printable } from './paragraphs.js';
import { linesOf, splitByDirection, startsFromRight } from './rightToLeft.js';

const [FROM_LEFT, FROM_RIGHT] = ['\u200e', '\u200f'];

/** The lines that a text makes within `room` points, as `{text, indent, width, height}`, for a page that it must not overflow. */
export const wrapText = (text, { lineHeight, ...style }, room) => {
  const paragraph = splitByDirection([{ text: printable(text) }]);
  // Each line becomes a paragraph, which has to run the way that the whole text does.
  const direction = startsFromRight(paragraph) ? FROM_RIGHT : FROM_LEFT;
  const measure = piece => widthOf(piece.text, { ...style, font: piece.font });

  return linesOf(paragraph, room, measure).map((pieces, _, lines) => {
    const start = Math.min(...pieces.map(piece => piece.index));
    const end = Math.max(...pieces.map(piece => piece.index + piece.text.length));
    const heights = pieces.map(piece => toSpan(piece).lineHeight ?? lineHeight);
    const width = pieces.reduce((sum, piece) => sum + piece.width, 0);
    return {
      text: direction + paragraph.text.slice(start, end),
      indent: direction === FROM_RIGHT && lines.length > 1 ? room - width : 0,
      width,
      height: Math.max(lineHeight, ...heights) * style.fontSize,
    };
  });
};
