import { LABEL_SIZES } from '@ambervial/domain/labels/labelSizes';
import { MM } from '../units.js';

export const MARGIN = 2 * MM;
export const LINE_HEIGHT = 1.15;

const LONGEST_SHORT_RUN = 12;

export const isShortRun = labels => labels.length <= LONGEST_SHORT_RUN;

/** A page for each label that `drawLabels(area)` gives, in plain black for a thermal printer. */
export const labelRoll = ({ labelSize, language }, drawLabels) => {
  const size = LABEL_SIZES[labelSize];
  const pageSize = { width: size.width * MM, height: size.height * MM };
  const area = { width: pageSize.width - 2 * MARGIN, height: pageSize.height - 2 * MARGIN };

  return {
    language,
    pageSize,
    pageMargins: 0,
    content: drawLabels(area).map((stack, index) => ({
      stack,
      color: 'black',
      lineHeight: LINE_HEIGHT,
      ...(index > 0 && { pageBreak: 'before' }),
    })),
  };
};
