import { Refusal } from '../errors.js';
import { birthDatesOf, DATE_ORDERS } from '../patients/birthDates.js';
import { cellText } from '../sheets/cellText.js';

const TIME_OF_DAY = /[T ]\d\d?:\d\d.*$/;

/** A cell's date under each order. A year of two digits is the latest that it can be. */
const readingsOf = (cell, today) => {
  const text = cellText(cell?.isDate ? cell.held : cell).replace(TIME_OF_DAY, '');
  const namesMonth = /\p{L}/u.test(text);
  return Object.fromEntries(
    DATE_ORDERS.map(order => [
      order,
      birthDatesOf(text, today, namesMonth ? DATE_ORDERS : [order])[0],
    ]),
  );
};

/** How to `read` a column of `{line, cell}`, and the `questions` to ask first if its dates do not show their order. */
export const birthDateColumn = (column, { dateOrder }, today) => {
  const known = new Map();
  const readingsOnce = cell =>
    known.get(cell) ?? known.set(cell, readingsOf(cell, today)).get(cell);
  const open = column
    .map(row => ({ ...row, ...readingsOnce(row.cell) }))
    .filter(row => row.dayFirst !== row.monthFirst);
  const shown = DATE_ORDERS.filter(order => open.every(row => row[order]));
  const order = dateOrder ?? shown[0];
  const example = open.find(row => row.dayFirst && row.monthFirst) ?? open[0];

  const question = () => ({
    name: 'dateOrder',
    line: example.line,
    cell: cellText(example.cell),
    options: DATE_ORDERS.map(value => ({ value, date: example[value] })),
    answer: dateOrder ?? undefined,
  });
  const read = cell => {
    const date = readingsOnce(cell)[order];
    if (!date) {
      throw new Refusal('patients.file.notABirthDate');
    }
    return date;
  };
  return { read, questions: example && shown.length !== 1 ? [question()] : [] };
};
