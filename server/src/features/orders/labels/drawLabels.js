import { toSVG } from 'bwip-js';
import { drawLines, heightOf } from '../../../documents/labels/labelLines.js';
import { labelRoll, MARGIN } from '../../../documents/labels/labelRoll.js';
import { MM } from '../../../documents/units.js';
import { translatorFor } from '../../../translate.js';
import { GAP, layOutLabel } from './layOutLabel.js';

// Fourteen modules, of four dots each at 203 dpi.
const CODE_SIDE = 7 * MM;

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

/** Runs in a drawing thread. */
export default ({ labels, ...roll }) =>
  labelRoll(roll, area =>
    labels.flatMap(label => drawLabel(label, area, translatorFor(roll.language))),
  );
