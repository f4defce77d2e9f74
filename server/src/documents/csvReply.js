import Papa from 'papaparse';
import { everyPage } from '../db/everyPage.js';
import { FileReply } from '../http/FileReply.js';

// Excel takes its separators from the reader's region.
const DIALECTS = {
  en: { delimiter: ',', decimalMark: '.' },
  fr: { delimiter: ';', decimalMark: ',' },
};

// What a spreadsheet would run as a formula. A negative number is not one.
const FORMULA = /^(?!-\d+([.,]\d+)?$)[=+\-@\t\r]/;

async function* csvLines({ language, columns, readPage }) {
  const { delimiter, decimalMark } = DIALECTS[language];
  const toLines = rows => `${Papa.unparse(rows, { delimiter, escapeFormulae: FORMULA })}\r\n`;
  const toCell = (column, item) => {
    const value = column.value(item) ?? '';
    return column.isNumber ? String(value).replace('.', decimalMark) : value;
  };

  yield Papa.BYTE_ORDER_MARK + toLines([columns.map(column => column.title)]);
  for (const read of [readPage].flat()) {
    for await (const items of everyPage(read)) {
      if (items.length > 0) {
        yield toLines(items.map(item => columns.map(column => toCell(column, item))));
      }
    }
  }
}

/** Streams every page of a list, or of several in turn, as CSV. Each column is `{title, value: item => …, isNumber}`. */
export const csvReply = ({ name, ...table }) => new FileReply({ name, content: csvLines(table) });
