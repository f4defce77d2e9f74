import { lacksSeparators, readElements, readGs1Date } from './gs1.js';
import { hasCheckDigit } from './gtin.js';
import { mayHaveRunOn } from './runOn.js';

const SYMBOLOGY_ID = /^\][A-Za-z]\d/;
const [GTIN, LOT, EXPIRY] = ['01', '10', '17'];

// UPC-E leaves out a run of zeros, and its seventh digit says where.
const UPC_E_FORMS = [
  [
    /^(0\d\d)(\d{3})([0-2])(\d)$/,
    ([maker, item, last, check]) => `${maker}${last}0000${item}${check}`,
  ],
  [/^(0\d{3})(\d\d)3(\d)$/, ([maker, item, check]) => `${maker}00000${item}${check}`],
  [/^(0\d{4})(\d)4(\d)$/, ([maker, item, check]) => `${maker}00000${item}${check}`],
  [/^(0\d{5})([5-9])(\d)$/, ([maker, item, check]) => `${maker}0000${item}${check}`],
];

const readRetailCode = code => {
  const [form, expand] = UPC_E_FORMS.find(([pattern]) => pattern.test(code)) ?? [];
  const readings = form ? [expand(code.match(form).slice(1)), code] : [code];
  const barcode = readings.find(hasCheckDigit);
  return barcode && { barcode };
};

const readPackCode = (code, today) => {
  const elements = readElements(code);
  const barcode = elements.get(GTIN);
  const batchNo = elements.get(LOT);
  const expiry = elements.has(EXPIRY) ? readGs1Date(elements.get(EXPIRY), today) : undefined;
  const isCutShort = [...elements.values()].includes('');
  if (isCutShort || barcode?.length !== 14 || !hasCheckDigit(barcode) || expiry === null) {
    return undefined;
  }
  const hasRunOn = batchNo && lacksSeparators(code) && mayHaveRunOn(batchNo);
  return { barcode, ...(batchNo && !hasRunOn && { batchNo }), ...(expiry && { expiry }) };
};

/**
 * Reads an EAN, UPC or GS1 code as `{barcode, batchNo?, expiry?}`. Anything else, or a misread, gives undefined.
 * The lot is left out where the code does not show where it ends.
 */
export const readBarcode = (text, today) => {
  const code = text.trim().replace(SYMBOLOGY_ID, '');
  return /^(\d{8}|\d{12,14})$/.test(code) ? readRetailCode(code) : readPackCode(code, today);
};
