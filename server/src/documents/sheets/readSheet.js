import { Refusal } from '@ambervial/domain/errors';
import { cellExcerpt } from '@ambervial/domain/sheets/cellText';
import { findHeader, HEADER_ROWS } from '@ambervial/domain/sheets/findHeader';
import chardet from 'chardet';
import iconv from 'iconv-lite';
import Papa from 'papaparse';

// The comma comes last, since it is also a decimal mark.
const DELIMITERS = ['\t', ';', '|', ','];

/** The first of `options` whose header names the most fields or, if none names any, the first with the most `merit`. */
const withBestHeader = (options, headerIn, merit) => {
  const known = options.map(({ rows }) => headerIn(rows)?.known ?? 0);
  const scores = known.some(Boolean) ? known : options.map(({ rows }) => Number(merit(rows)));
  return options[scores.indexOf(Math.max(...scores))];
};

const splitsMostRows = rows =>
  rows.filter(cells => cells.length > 1 && !cells.some(cell => cell.includes(',"'))).length * 2 >
  rows.length;

const readCsv = (content, headerIn) => {
  const text = iconv.decode(content, chardet.detect(content)).replace(/\r\n?/g, '\n');
  const top = text.split('\n', HEADER_ROWS).join('\n');
  const { delimiter } = withBestHeader(
    DELIMITERS.map(option => ({
      delimiter: option,
      rows: Papa.parse(top, { delimiter: option, skipEmptyLines: true }).data,
    })),
    headerIn,
    splitsMostRows,
  );

  const { data, errors } = Papa.parse(text, { delimiter });
  // A stray quote swallows the rows after it.
  const strayQuote = errors.find(error => error.type === 'Quotes');
  if (strayQuote) {
    throw new Refusal('imports.strayQuote', { line: strayQuote.row + 1 });
  }
  return { rows: data, skippedSheets: [] };
};

const filledRowCount = rows => rows.filter(cells => cells.length > 0).length;

const readBestSheet = async (content, headerIn) => {
  // ExcelJS takes longer to load than most CSV files take to read.
  const { readWorkbook } = await import('./readWorkbook.js');
  const sheets = await readWorkbook(content);
  const best = withBestHeader(sheets, headerIn, filledRowCount);
  const others = sheets.filter(sheet => sheet !== best && filledRowCount(sheet.rows) > 0);
  return { rows: best.rows, skippedSheets: others.map(sheet => cellExcerpt(sheet.name)) };
};

/** The `rows` of a CSV file, or of the workbook's sheet that holds the table, with the names of the `skippedSheets`. */
export const readSheet = async ({ fileName, content }, vocabulary, choices) => {
  const headerIn = rows => findHeader(rows, vocabulary, choices);
  try {
    return await (/\.xls[xm]?$/i.test(fileName) ? readBestSheet : readCsv)(content, headerIn);
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal('imports.unreadable');
  }
};
