const GTIN_LENGTH = 14;

/** GS1's check digit for the digits that come before it. */
export const checkDigitOf = digits => {
  const sum = [...digits]
    .reverse()
    .reduce((total, digit, place) => total + digit * (place % 2 ? 1 : 3), 0);
  return String((10 - (sum % 10)) % 10);
};

export const hasCheckDigit = code =>
  /^\d{2,}$/.test(code) && checkDigitOf(code.slice(0, -1)) === code.at(-1);

/** The form in which barcodes compare: numbers as 14-digit GTINs, and a shop's own codes as they are. */
export const toGtin = barcode =>
  /^\d+$/.test(barcode) ? barcode.padStart(GTIN_LENGTH, '0') : barcode;
