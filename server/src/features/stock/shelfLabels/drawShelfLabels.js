import { labelRoll } from '../../../documents/labels/labelRoll.js';
import { drawShelfLabel } from './drawShelfLabel.js';

/** Runs in a drawing thread. */
export default ({ labels, ...roll }, printer) =>
  labelRoll(roll, area => labels.map(label => drawShelfLabel(label, area, printer)));
