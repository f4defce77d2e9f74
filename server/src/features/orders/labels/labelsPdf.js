import { LABEL_SIZES } from '@ambervial/domain/labels/labelSizes';
import { toSVG } from 'bwip-js';
import { pdfReply } from '../../../documents/pdfReply.js';
import { GAP, heightOf, layOutLabel, LINE_HEIGHT } from './layOutLabel.js';

const MM = 72 / 25.4;
const MARGIN = 2 * MM;
// Fourteen modules, of four dots each at 203 dpi.
const CODE_SIDE = 7 * MM;

const toText = ({ text, fontSize, bold }) => ({ text, fontSize, bold, noWrap: true });

const drawLines = (lines, top, width) =>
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

const drawCode = (text, { width, height }) => ({
  svg: toSVG({ bcid: 'datamatrix', text }),
  width: CODE_SIDE,
  absolutePosition: { x: MARGIN + width - CODE_SIDE, y: MARGIN + height - CODE_SIDE },
});

const drawLabel = (label, area, t) => {
  const footWidth = label.code ? area.width - CODE_SIDE - 2 * GAP : area.width;
  return layOutLabel(label, { ...area, footWidth }, t).map(({ body, foot }) => [
    ...drawLines(body, MARGIN, area.width),
    ...drawLines(foot, MARGIN + area.height - heightOf(foot), footWidth),
    ...(label.code ? [drawCode(label.code, area)] : []),
  ]);
};

/** A page for each label, in plain black for a thermal printer. */
export const labelsPdf = (name, labels, { branch, language, t }) => {
  const size = LABEL_SIZES[branch.labelSize];
  const pageSize = { width: size.width * MM, height: size.height * MM };
  const area = { width: pageSize.width - 2 * MARGIN, height: pageSize.height - 2 * MARGIN };

  return pdfReply(name, {
    language,
    pageSize,
    pageMargins: 0,
    content: labels
      .flatMap(label => drawLabel(label, area, t))
      .map((stack, index) => ({
        stack,
        color: 'black',
        lineHeight: LINE_HEIGHT,
        ...(index > 0 && { pageBreak: 'before' }),
      })),
  });
};
