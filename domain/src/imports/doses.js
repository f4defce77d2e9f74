import Big from 'big.js';

const MEASURE =
  '(?:%|(?:[mµμun]?g|mcg|gm|m?l|iu|ui|meq|mmol|(?:micro|milli)?gram(?:me)?s?)(?!\\p{L}))';
const NUMBER = '\\d+(?:[.,]\\d+)?';

const STARTS_WITH_MEASURE = new RegExp(`^${MEASURE}`, 'iu');
const DOSES = new RegExp(`${NUMBER} ?${MEASURE}`, 'giu');
const FIGURES = new RegExp(`(${NUMBER}) ?(${MEASURE})?`, 'giu');

export const isMeasure = text => STARTS_WITH_MEASURE.test(text);

export const withoutDoses = text => text.replace(DOSES, ' ');

export const withoutFigures = text => text.replace(FIGURES, ' ');

const figuresOf = ({ name, strength }) =>
  [...[name, strength].join(' ').toLowerCase().matchAll(FIGURES)].map(([, number, measure]) => ({
    number: Big(number.replace(',', '.')),
    measure,
  }));

// A spreadsheet holds 1% as 0.01.
const isShareOf = (share, percent) =>
  !share.measure && percent.measure === '%' && share.number.times(100).eq(percent.number);

const isSameFigure = (one, other) =>
  one.number.eq(other.number)
    ? !one.measure || !other.measure || one.measure === other.measure
    : isShareOf(one, other) || isShareOf(other, one);

const isPartOf = (some, all) => some.every(one => all.some(other => isSameFigure(one, other)));

/** Whether the figures in two products' names and strengths agree. One may leave out figures or units that the other has. */
export const dosesAgree = (...products) => {
  const [one, other] = products.map(figuresOf);
  return isPartOf(one, other) || isPartOf(other, one);
};
