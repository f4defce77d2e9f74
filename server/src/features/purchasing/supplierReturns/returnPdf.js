import { branchOf } from '@ambervial/domain/branchReach';
import { createFormat } from '@ambervial/domain/format';
import { productLabel } from '@ambervial/domain/products/productLabel';
import { describeQuantity } from '@ambervial/domain/stock/quantity';
import { describeSource } from '@ambervial/domain/supplierReturns/describeSource';
import { pdfReply } from '../../../documents/pdfReply.js';
import { pdfTable } from '../../../documents/pdfTable.js';

export const returnPdf = (staff, sent, { t, language }) => {
  const { name: branchName, timeZone } = branchOf(staff, sent.branchId);
  const format = createFormat({ language, timeZone, currency: staff.tenant.currency });
  const title = name => t(`suppliers.column.${name}`);

  const rows = sent.lines.map(line => [
    [productLabel(line), { text: `  ${describeSource(line, t, format)}`, style: 'muted' }],
    describeQuantity(line, t),
    format.money(line.net),
  ]);
  const totals = ['tax', 'total'].map(name => [title(name), '', format.money(sent[name])]);

  return pdfReply(t('suppliers.returnFile', { number: sent.number }), {
    language,
    content: [
      {
        text: t('suppliers.returnTo', { number: sent.number, name: sent.supplierName }),
        style: 'title',
      },
      `${staff.tenant.name}, ${branchName}`,
      { text: `${format.date(sent.businessDate)} · ${sent.reason}`, style: 'muted' },
      sent.cancelledOn ? t('balances.cancelledBecause', { reason: sent.cancelReason }) : '',
      pdfTable(['product', 'quantity', 'net'].map(title), [...rows, ...totals], { hasTotal: true }),
    ],
  });
};
