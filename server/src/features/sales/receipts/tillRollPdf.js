import { pdfOrPrintJob } from '../../../documents/printJobs/printJob.js';
import { readReceiptDetails } from '../../pharmacy/settings/receiptDetails.js';

const ROWS_OF_LONGEST_SHORT_RECEIPT = 50;

const letterhead = ({ name, address, phone }, { taxNumber, licenceNumber }, t) =>
  [
    name,
    address,
    phone,
    taxNumber && t('printing.receipt.taxNumber', { taxNumber }),
    licenceNumber && t('printing.receipt.licenceNumber', { licenceNumber }),
  ].filter(Boolean);

/** The receipt that a branch issued `at` an instant, from words such as `describeReceipt` gives: a PDF, or a job for a `printer`. */
export const tillRollPdf = async (
  { branchId, at },
  { t, language, printer },
  { fileName, ...words },
) => {
  const { tenant, branch } = await readReceiptDetails(branchId, at);
  const drawing = {
    drawnBy: import.meta.resolve('./drawTillRoll.js'),
    input: {
      ...words,
      language,
      pharmacy: tenant.name,
      letterhead: letterhead(branch, tenant, t),
      footer: tenant.receiptFooter ?? t('sales.receipt.thanks'),
    },
    isShort: words.sections.flat().length <= ROWS_OF_LONGEST_SHORT_RECEIPT,
  };
  return pdfOrPrintJob(fileName, drawing, printer);
};
