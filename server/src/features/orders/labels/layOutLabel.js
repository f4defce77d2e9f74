import { atMost, heightOf, linesOf } from '../../../documents/labels/labelLines.js';

// All in points.
export const GAP = 2;
const TEXT_SIZES = [10, 9, 8, 7];
const TITLE = { fontSize: 9, bold: true };
const NAME = { fontSize: 8, bold: true };
const ASIDE = { fontSize: 6.5 };
const SMALL_PRINT = { fontSize: 6 };

const footOf = (label, width) => {
  const [date] = linesOf(label.date, { fontSize: NAME.fontSize }, width);
  const [name, ...restOfName] = atMost(2, label.patient, NAME, width - date.width - 2 * GAP);
  return [
    { ...name, beside: date },
    ...restOfName,
    ...linesOf(label.note, SMALL_PRINT, width),
    ...atMost(2, label.pharmacy.replace(/\s*\n\s*/g, ', '), SMALL_PRINT, width),
  ];
};

const bodyOf = (label, fontSize, width) => [
  ...linesOf(label.title, { ...TITLE, fontSize: Math.min(fontSize + 0.5, TITLE.fontSize) }, width),
  ...linesOf(label.part, ASIDE, width),
  { height: GAP },
  ...linesOf(label.text, { fontSize }, width),
];

/** The largest type that fits, or else the smallest that can be read. */
const fitBody = (label, width, room, [fontSize, ...smaller] = TEXT_SIZES) => {
  const body = bodyOf(label, fontSize, width);
  return heightOf(body) > room && smaller.length > 0 ? fitBody(label, width, room, smaller) : body;
};

const spread = (lines, room, marks, opening = []) => {
  if (heightOf([...opening, ...lines]) <= room || lines.length === 1) {
    return [[...opening, ...lines]];
  }
  const pageOf = count => [...opening, ...lines.slice(0, count), ...marks.closing];
  const count = Math.max(
    lines.findIndex((_, index) => heightOf(pageOf(index + 1)) > room),
    1,
  );
  return [pageOf(count), ...spread(lines.slice(count), room, marks, marks.opening)];
};

/** The pages of a label, each with the lines of its `body` and its `foot`. There is one, unless the directions need more. */
export const layOutLabel = (label, { width, footWidth, height }, t) => {
  const foot = footOf(label, footWidth);
  const room = height - heightOf(foot) - GAP;
  const mark = text => atMost(1, text, { ...ASIDE, bold: true }, width);
  const marks = {
    opening: mark(t('labels.continued', { title: label.title })),
    closing: mark(t('labels.continues')),
  };

  return spread(fitBody(label, width, room), room, marks).map(body => ({ body, foot }));
};
