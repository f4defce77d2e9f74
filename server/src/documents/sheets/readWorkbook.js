import { Refusal } from '@ambervial/domain/errors';
import { SPREADSHEET_DIGITS } from '@ambervial/domain/sheets/cellReaders';
import { MOST_COLUMNS } from '@ambervial/domain/sheets/findHeader';
import ExcelJS from 'exceljs';
import { format, getFormatDateInfo, getFormatInfo, isValidFormat, round } from 'numfmt';
import { cellParts } from './cellParts.js';

// How both an .xls file and a workbook with a password begin.
const OLD_FORMAT = 'd0cf11e0';
// Workbooks count their days from 1900 or 1904.
const FIRST_REAL_DATE = '1905';
// A merged cell's value counts once, and the rest is no part of any cell.
const IGNORED = [
  'mergeCells',
  'hyperlinks',
  'dataValidations',
  'conditionalFormatting',
  'drawing',
  'picture',
  'tableParts',
  'extLst',
];

const dateCell = (date, pattern) => {
  const { year, day, hours } = isValidFormat(pattern)
    ? getFormatDateInfo(pattern)
    : { year: true, day: true };
  // A time is held as a fraction of a day, which may fall just short of its second.
  const [written, time] = new Date(Math.round(date / 1000) * 1000).toJSON().split(/[T.]/);
  const isTimeAlone = hours && !year && written < FIRST_REAL_DATE;
  const held = [!isTimeAlone && written, (hours || time !== '00:00:00') && time]
    .filter(Boolean)
    .join(' ');
  if (!year) {
    const shown = format(isTimeAlone ? 'hh:mm' : 'd-mmm', date, { ignoreTimezone: true });
    return { isDate: true, held, shown };
  }
  // A spreadsheet holds Jan-27 as its first day. Any other day was typed.
  return { isDate: true, held, shown: day ? written : written.replace(/-01$/, '') };
};

const numberCell = (number, pattern) => {
  const { type, isPercent, maxDecimals } = getFormatInfo(
    isValidFormat(pattern) ? pattern : 'General',
  );
  if (type === 'text' || (type === 'general' && !pattern.includes('"'))) {
    return number;
  }
  const value = Number((number * (isPercent ? 100 : 1)).toPrecision(SPREADSHEET_DIGITS));
  const hasFixedPlaces = !['general', 'fraction', 'scientific'].includes(type);
  return {
    shown: format(pattern, number, { throws: false, invalid: String(number) }),
    value,
    rounded: hasFixedPlaces ? round(value, maxDecimals) : value,
    isPercent,
  };
};

const cellOf = cell => {
  const value = cell.type === ExcelJS.ValueType.Formula ? cell.result : cell.value;
  if (value instanceof Date) {
    // A formula that gives no number in a column of dates arrives as an invalid date.
    return value.toJSON() ? dateCell(value, cell.numFmt) : '#VALUE!';
  }
  if (typeof value === 'number' && cell.numFmt) {
    return numberCell(value, cell.numFmt);
  }
  return value?.richText?.map(run => run.text).join('') ?? value?.error ?? value;
};

const rowsOf = sheet => {
  const length = Math.min(sheet.columnCount, MOST_COLUMNS);
  return Array.from({ length: sheet.rowCount }, (_, index) => sheet.findRow(index + 1)).map(row =>
    row?.hasValues
      ? Array.from({ length }, (_, index) => row.findCell(index + 1)).map(
          cell => cell && cellOf(cell),
        )
      : [],
  );
};

/** The sheets that a workbook shows, as `{name, rows}`, with cells as cellText.js describes them. */
export const readWorkbook = async content => {
  if (Buffer.from(content.subarray(0, 4)).toString('hex') === OLD_FORMAT) {
    throw new Refusal('imports.oldWorkbook');
  }
  const workbook = await new ExcelJS.Workbook().xlsx.load(cellParts(content), {
    ignoreNodes: IGNORED,
  });
  return workbook.worksheets
    .filter(sheet => !/hidden/i.test(sheet.state))
    .map(sheet => ({ name: sheet.name, rows: rowsOf(sheet) }));
};
