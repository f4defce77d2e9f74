import { branchOf } from '@ambervial/domain/branchReach';
import { cashSteps } from '@ambervial/domain/finance/till';
import { createFormat } from '@ambervial/domain/format';
import { pdfReply } from '../../../documents/pdfReply.js';
import { pdfTable } from '../../../documents/pdfTable.js';
import { shiftTables } from './shiftTables.js';

const FLOWS = ['taken', 'repaid', 'refunded', 'spent', 'paidToSuppliers'];

export const dayClosePdf = (staff, close, { t, language }) => {
  const branch = branchOf(staff, close.branchId);
  const format = createFormat({
    language,
    timeZone: branch.timeZone,
    currency: staff.tenant.currency,
  });
  const flows = FLOWS.filter(flow => close.methods.some(sums => sums[flow]));

  return pdfReply(t('finance.closeFile', { date: close.date }), {
    language,
    content: [
      { text: t('finance.closeTitle', { date: format.date(close.date) }), style: 'title' },
      `${staff.tenant.name}, ${branch.name}`,
      {
        text: t('finance.closedBy', { name: close.staffName, time: format.dateTime(close.at) }),
        style: 'muted',
      },
      close.firstDate < close.date
        ? t('finance.covers', { date: format.date(close.firstDate) })
        : '',
      pdfTable(
        [t('finance.drawer'), t('finance.field.amount')],
        cashSteps(close).map(({ name, amount }) => [
          t(`finance.step.${name}`),
          format.money(amount),
        ]),
        { hasTotal: true },
      ),
      close.note ?? '',
      ...(close.shifts ? shiftTables(close, t, format) : []),
      pdfTable(
        ['method', ...flows].map(name => t(`finance.field.${name}`)),
        close.methods.map(sums => [
          t(`terms.method.${sums.method}`),
          ...flows.map(flow => format.money(sums[flow] ?? 0)),
        ]),
      ),
    ],
  });
};
