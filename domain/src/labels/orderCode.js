/** What a label's barcode holds. The letters keep it apart from any product's number. */
export const orderCode = number => `ORDER${number}`;

export const isOrderCode = text => /^(\]d1)?ORDER\d{1,9}$/i.test(text);

/** The order's number in a scanned label, or in a typed "1042" or "#1042". */
export const orderNumberIn = text => text?.match(/^(?:#|(?:\]d1)?ORDER)?(\d{1,9})$/i)?.[1];
