import { describeQuantity } from '@ambervial/domain/stock/quantity';

// A document's number is a name, and `count` picks the plural.
const KEPT_AS_IS = /^(count|number|receiptNo)$/;

const showDetail = (name, value, t, format) => {
  if (value === null) {
    return '–';
  }
  if (/(Amount|Price)$/.test(name)) {
    return format.money(value);
  }
  if (name.endsWith('Date')) {
    return format.date(value);
  }
  if (['role', 'program', 'method'].includes(name)) {
    return t(`terms.${name}.${value}`);
  }
  return typeof value === 'number' && !KEPT_AS_IS.test(name) ? format.number(value) : value;
};

/** An audit entry as a sentence. A detail's name says how it is shown. */
export const describeAudit = ({ action, actorName, patientName, details }, t, format) => {
  const shown = Object.entries(details).map(([name, value]) => [
    name,
    showDetail(name, value, t, format),
  ]);
  return t(`audit.${action}`, {
    ...Object.fromEntries(shown),
    ...(details.looseQty > 0 && { qty: describeQuantity(details, t) }),
    ...(details.batchNo === null && { context: 'noLot' }),
    actor: actorName,
    patient: patientName ?? t('patients.erasedPatient'),
  });
};
