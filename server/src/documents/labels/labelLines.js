import { wrapText } from '../typeset/wrapText.js';
import { LINE_HEIGHT, MARGIN } from './labelRoll.js';

export const heightOf = lines => lines.reduce((sum, line) => sum + line.height, 0);

// A number stays on the line of what it counts.
const forWrapping = text =>
  text.replace(/\s*\n\s*/g, '\n').replace(/(\b\d+|[¼½¾]) (?=\p{L})/gu, '$1\u00a0');

export const linesOf = (text, style, width) =>
  (text ? wrapText(forWrapping(text), { ...style, lineHeight: LINE_HEIGHT }, width) : []).map(
    line => ({ ...style, ...line, text: line.text.replaceAll('\u00a0', ' ') }),
  );

/** Cuts a text short, to leave room for what matters more. */
export const atMost = (count, text, style, width) => {
  const lines = linesOf(text, style, width);
  if (lines.length <= count) {
    return lines;
  }
  const kept = linesOf(text, style, width - style.fontSize).slice(0, count);
  return kept.with(-1, { ...kept.at(-1), text: `${kept.at(-1).text}…` });
};

const toText = ({ text, fontSize, bold }) => ({ text, fontSize, bold, noWrap: true });

export const drawLines = (lines, top, width) =>
  lines.flatMap((line, index) => {
    const y = top + heightOf(lines.slice(0, index));
    const at = (x, shown) => ({
      ...toText(shown),
      absolutePosition: { x, y: y + (line.height - shown.height) / 2 },
    });
    return [
      ...(line.text ? [at(MARGIN + line.indent, line)] : []),
      ...(line.beside ? [at(MARGIN + width - line.beside.width, line.beside)] : []),
    ];
  });
