import { Refusal } from '@ambervial/domain/errors';
import { findHeader, HEADER_ROWS } from '@ambervial/domain/imports/findTable';
import chardet from 'chardet';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import readWorkbook from 'read-excel-file/node';

// The empty one asks Papa for its own guess, which a title or decimal commas can mislead.
const DELIMITERS = ['', ';', '\t', ',', '|'];

/** The first of `options` whose rows have the header that names the most fields. */
const withBestHeader = (options, rowsOf, columns) => {
  const scores = options.map(option => findHeader(rowsOf(option), columns)?.known ?? -1);
  return options[scores.indexOf(Math.max(...scores))];
};

const readCsv = (content, columns) => {
  const text = iconv.decode(content, chardet.detect(content)).replace(/\r\n?/g, '\n');
  const top = text.split('\n', HEADER_ROWS).join('\n');
  const delimiter = withBestHeader(
    DELIMITERS,
    option => Papa.parse(top, { delimiter: option }).data,
    columns,
  );

  const { data, errors } = Papa.parse(text, { delimiter });
  // A stray quote swallows the rows after it.
  const strayQuote = errors.find(error => error.type === 'Quotes');
  if (strayQuote) {
    throw new Refusal('imports.strayQuote', { line: strayQuote.row + 1 });
  }
  return data;
};

/** The rows of a CSV file, or of the workbook's sheet that holds the products. */
export const readSheet = async ({ fileName, content }, columns) => {
  try {
    return /\.xls[xm]?$/i.test(fileName)
      ? withBestHeader(await readWorkbook(content), sheet => sheet.data, columns).data
      : readCsv(content, columns);
  } catch (error) {
    throw error instanceof Refusal
      ? error
      : new Refusal(
          error.code === 'XLS_FILE_NOT_SUPPORTED' ? 'imports.oldWorkbook' : 'imports.unreadable',
        );
  }
};
