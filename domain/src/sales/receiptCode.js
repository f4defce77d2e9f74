const RECEIPT_CODE = /^(?:\]C0)?RCT(\d{6})([1-9]\d{0,8})$/i;

// Each branch numbers its receipts from 1, so six digits drawn from the sale's id tell them apart.
const markOf = id => String(parseInt(id.slice(-8), 16) % 1e6).padStart(6, '0');

/** What a receipt's barcode holds. */
export const receiptCode = ({ id, receiptNo }) => `RCT${markOf(id)}${receiptNo}`;

export const isReceiptCode = text => RECEIPT_CODE.test(text);

export const receiptNoIn = code => code.match(RECEIPT_CODE)?.[2];

export const isCodeOf = (sale, code) => code.toUpperCase().endsWith(receiptCode(sale));
