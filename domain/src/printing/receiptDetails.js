/** The fields of a pharmacy and of a branch that its receipts show. */
export const RECEIPT_DETAILS = {
  tenant: ['name', 'taxNumber', 'licenceNumber', 'receiptFooter'],
  branch: ['name', 'address', 'phone'],
};
