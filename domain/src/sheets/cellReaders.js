import Big from 'big.js';
import { Refusal } from '../errors.js';
import { numberReadings } from '../numbers/numberReadings.js';
import { cellText } from './cellText.js';

export const SPREADSHEET_DIGITS = 15;

const FORMULA_ERROR = /^#(N\/A|[A-Z/0]+[!?])$/;

/** Reads cells that may have two readings by the convention that the column's plain cells agree on, or else by `prefer`. */
export const settledReader = (cells, readingsOf, { unreadable, ambiguous, prefer }) => {
  const texts = new Set(cells.filter(cell => typeof cell === 'string'));
  const readingsByText = new Map([...texts].map(text => [text, readingsOf(cellText(text))]));
  const shown = new Set(
    [...readingsByText.values()]
      .filter(readings => readings.length === 1)
      .map(([only]) => only.convention),
  );

  return cell => {
    const readings = readingsByText.get(cell) ?? readingsOf(cellText(cell));
    const [one, other = one] = readings.map(reading => reading.value);
    if (!one) {
      throw new Refusal(unreadable);
    }
    if (one === other) {
      return one;
    }
    if (shown.size === 1) {
      return readings.find(reading => shown.has(reading.convention)).value;
    }
    if (!prefer) {
      throw new Refusal(ambiguous, { one, other });
    }
    return String(prefer(one, other));
  };
};

export const numberReader = (cells, prefer) => {
  const read = settledReader(cells, numberReadings, {
    unreadable: 'validation.number',
    ambiguous: 'imports.ambiguousNumber',
    prefer,
  });
  return cell =>
    typeof cell === 'number' ? Big(cell).prec(SPREADSHEET_DIGITS).toFixed() : read(cell);
};

export const refuseHiddenDecimals = ({ value, rounded, isPercent }) => {
  if (rounded !== value) {
    throw new Refusal('imports.hiddenDecimals', { value: `${value}${isPercent ? '%' : ''}` });
  }
};

export const readText = cell => {
  refuseHiddenDecimals(cell);
  return cellText(cell);
};

/** Makes `read` refuse what a spreadsheet spoiled: a failed formula, or a value that it turned into a date. */
export const refusingDamage =
  (read, { holdsDates } = {}) =>
  cell => {
    if (cell.isDate && !holdsDates) {
      throw new Refusal('imports.becameDate');
    }
    if (FORMULA_ERROR.test(cell)) {
      throw new Refusal('imports.formulaError');
    }
    return read(cell);
  };
