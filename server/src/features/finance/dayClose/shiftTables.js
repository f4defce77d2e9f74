import { shiftTotals } from '@ambervial/domain/finance/shifts';
import { pdfTable } from '../../../documents/pdfTable.js';

const FIGURES = ['openingFloat', 'expectedCash', 'countedCash', 'diff'];

/** The part of a close's PDF that lists its shifts and adds them up. */
export const shiftTables = (close, t, format) => [
  pdfTable(
    [t('shifts.title'), ...FIGURES.map(name => t(`shifts.figure.${name}`))],
    close.shifts.items.map(shift => [
      `${shift.staffName}, ${format.timeSpan(shift.startedAt, shift.endedAt)}`,
      ...FIGURES.map(name => format.money(shift[name])),
    ]),
  ),
  pdfTable(
    [t('shifts.together'), t('finance.field.amount')],
    shiftTotals(close).map(({ name, amount }) => [t(`shifts.total.${name}`), format.money(amount)]),
  ),
];
