import { createFormat } from '@ambervial/domain/format';
import { describeReceipt } from '@ambervial/domain/sales/describeReceipt';
import { receiptCode } from '@ambervial/domain/sales/receiptCode';
import { tillRollPdf } from './tillRollPdf.js';

export const receiptPdf = ({ tenant }, sale, reader) => {
  const { t, language } = reader;
  const { currency } = tenant;
  const format = createFormat({ language, currency });

  return tillRollPdf(sale, reader, {
    ...describeReceipt(sale, { t, format, currency }),
    code: receiptCode(sale),
    fileName: t('sales.receipt.fileName', { receiptNo: sale.receiptNo }),
  });
};
