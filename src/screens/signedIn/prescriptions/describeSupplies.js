import { isActive } from '@ambervial/domain/prescriptions/draws';

/** "Supplied 18 Dec 2026 · 4 repeats left" */
export const describeSupplies = (item, t, format) =>
  [
    item.lastSuppliedAt
      ? t('dispensing.file.supplied', { date: format.date(item.lastSuppliedAt) })
      : t('dispensing.file.notSupplied'),
    isActive(item) && t('prescriptions.repeatsLeft', { count: item.repeatsLeft }),
  ]
    .filter(Boolean)
    .join(' · ');
