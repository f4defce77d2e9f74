import { Branch } from '../../../db/models/index.js';
import { pdfOrPrintJob } from '../../../documents/printJobs/printJob.js';

const ROWS_OF_LONGEST_SHORT_RECEIPT = 50;

const letterhead = ({ name, address, phone, tenant: { taxNumber, licenceNumber } }, t) =>
  [
    name,
    address,
    phone,
    taxNumber && t('printing.receipt.taxNumber', { taxNumber }),
    licenceNumber && t('printing.receipt.licenceNumber', { licenceNumber }),
  ].filter(Boolean);

/** A branch's receipt, from words such as `describeReceipt` gives: a PDF, or a job for a `printer`. */
export const tillRollPdf = async (
  tenant,
  branchId,
  { t, language, printer },
  { fileName, ...words },
) => {
  const branch = await Branch.findByPk(branchId, { include: 'tenant' });
  const drawing = {
    drawnBy: import.meta.resolve('./drawTillRoll.js'),
    input: {
      ...words,
      language,
      pharmacy: tenant.name,
      letterhead: letterhead(branch, t),
      footer: branch.tenant.receiptFooter ?? t('sales.receipt.thanks'),
    },
    isShort: words.sections.flat().length <= ROWS_OF_LONGEST_SHORT_RECEIPT,
  };
  return pdfOrPrintJob(fileName, drawing, printer);
};
