import { hasCheckDigit } from './gtin.js';

const RETAIL_BY_LENGTH = { 8: 'ean8', 12: 'upca', 13: 'ean13' };

/** The kind of bars that scan as exactly this code, if any can. */
export const symbologyFor = code => {
  const retail = hasCheckDigit(code) && RETAIL_BY_LENGTH[code.length];
  return retail || (/^[ -~]+$/.test(code) ? 'code128' : undefined);
};
