import Big from 'big.js';
import { Refusal } from '../errors.js';
import { columnReader } from '../imports/columnReader.js';
import { LIMITS } from '../limits.js';
import { productLabel } from '../products/productLabel.js';
import { INVOICE_FIELDS } from '../schemas/deliveries.js';
import { bareWord, cellExcerpt, cellText } from '../sheets/cellText.js';
import { problemOf } from '../sheets/problemOf.js';
import { checkedBy, readRows, valuesReader } from '../sheets/readRows.js';
import { refuseMissingColumns } from './invoiceColumns.js';
import { amountOfLine, packsOf } from './priceDelivery.js';

const READ_LIKE = { freeQty: 'qty', discountPercent: 'taxRate', amount: 'costPrice' };
const SUM =
  /^((sub|sous|grand|net|invoice)?tota(l|ls|ux)(general|ht|ttc|tva|vat|due)?|net|vat|tva|tax)\d*$/;
// A supplier may work an amount out from a cost with more places than the file shows.
const ROUNDING_SHARE = 0.01;

/** One reader for each column, so that a cell that cannot be read costs its row no other. */
const readersOf = (table, currency) =>
  Object.entries(table.columns).map(([name, header]) =>
    valuesReader({ ...table, columns: { [name]: header } }, (field, cells) => {
      const read = columnReader(READ_LIKE[field] ?? field, cells, currency);
      return cell => checkedBy(INVOICE_FIELDS[field], read(cell));
    }),
  );

/** An amount that fits neither before nor after discount and tax shows that a column means something else. */
const checkAmount = (row, currency) => {
  const net = amountOfLine(row, currency);
  const readings = [
    net,
    amountOfLine({ ...row, discountPercent: 0 }, currency),
    Big(net)
      .times(Big(row.taxRate ?? 0).plus(100))
      .div(100),
  ];
  const fits = reading =>
    Big(reading).minus(row.amount).abs().lte(Big(row.amount).times(ROUNDING_SHARE));
  return row.amount && row.costPrice && !readings.some(fits)
    ? [problemOf(new Refusal('deliveries.otherAmount', { amount: row.amount, workedOut: net }))]
    : [];
};

const textOf = cells => cellExcerpt(cells.map(cellText).filter(Boolean).join(' · '));

const rowReader = (table, currency) => {
  const readers = readersOf(table, currency);

  return ({ line, cells }) => {
    if (SUM.test(bareWord(cells.find(cellText)))) {
      throw new Refusal('imports.totalRow');
    }
    const { taken, refused } = readRows(readers, read => read(cells));
    const row = Object.assign({}, ...taken);
    if (row.qty === 0 && packsOf(row) === 0 && refused.length === 0) {
      throw new Refusal('deliveries.nothingCame');
    }
    const name = row.name && productLabel(row);
    const wording = [name, row.barcode, row.sku].filter(Boolean).join(' · ');
    const problems = [...new Map(refused.map(({ problem }) => [problem.field, problem])).values()];
    return {
      ...row,
      line,
      name,
      wording,
      text: cellExcerpt(wording) || textOf(cells),
      problems: problems.length > 0 ? problems : checkAmount(row, currency),
    };
  };
};

/** An invoice's `rows`, each with the `problems` of its cells, and those `leftOut` as sums or as not delivered. */
export const readInvoiceRows = (table, currency) => {
  refuseMissingColumns(table.columns);
  if (table.rows.length > LIMITS.bulkItems) {
    throw new Refusal('imports.tooManyRows', { limit: LIMITS.bulkItems });
  }
  const { taken, refused } = readRows(table.rows, rowReader(table, currency));
  return {
    rows: taken,
    leftOut: refused.map(({ line, cells, problem }) => ({ line, text: textOf(cells), problem })),
  };
};
