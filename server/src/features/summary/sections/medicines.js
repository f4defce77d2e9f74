import { describeDose, describeUse } from '@ambervial/domain/medicines/describe';
import { dosageOf } from '@ambervial/domain/medicines/dosage';
import { startsLater } from '@ambervial/domain/medicines/schedule';
import { productLabel } from '@ambervial/domain/products/productLabel';
import { dateIn } from '@ambervial/domain/time';
import { heading, note, ruledTable } from './parts.js';

const COUNT_COLUMNS = ['taken', 'skipped', 'missed', 'share'];
const NO_LOGS = { taken: 0, extra: 0, skipped: 0, missed: 0, share: null };

const isCountOf = (medicine, counts) =>
  counts.medicineId === medicine.id &&
  ['name', 'strength', 'unit', 'units'].every(field => counts[field] === dosageOf(medicine)[field]);

/** What the person takes today, what starts later, and what they took during the period and have stopped or changed. */
export const medicinesSection = (medicines, adherence, { t, format }) => {
  const now = Date.now();
  const row = (named, use, { taken, extra, skipped, missed, share } = NO_LOGS) => [
    { text: productLabel(named), bold: true },
    use,
    ...[taken + extra, skipped, missed].map(count => format.number(count)),
    { text: share === null ? '–' : format.percent(share), bold: true },
  ];
  const medicineRow = medicine =>
    row(
      medicine,
      describeUse(medicine, dateIn(now, medicine.timeZone), t, format),
      adherence.find(counts => isCountOf(medicine, counts)),
    );
  const pastRow = counts =>
    row(counts, `${describeDose(counts, t, format)} · ${format.period(counts)}`, counts);

  const tables = [
    {
      titles: [t('summary.medicines.name'), t('summary.medicines.use')],
      rows: medicines.filter(medicine => !startsLater(medicine, now)).map(medicineRow),
    },
    {
      titles: [t('medicines.summary.later'), t('medicines.summary.laterUse')],
      rows: medicines.filter(medicine => startsLater(medicine, now)).map(medicineRow),
    },
    {
      titles: [t('medicines.summary.past'), t('medicines.summary.pastUse')],
      rows: adherence
        .filter(counts => !medicines.some(medicine => isCountOf(medicine, counts)))
        .map(pastRow),
    },
  ]
    .filter(({ rows }) => rows.length > 0)
    .map(({ titles, rows }) => ({
      ...ruledTable({
        widths: [125, 175, 30, 35, 37, 45],
        header: [...titles, ...COUNT_COLUMNS.map(name => t(`summary.medicines.${name}`))],
        rows,
      }),
      marginBottom: 6,
    }));

  return [
    heading(t('summary.medicines.title')),
    tables.length === 0
      ? t('summary.medicines.none')
      : [...tables, note(t('summary.medicines.note'))],
  ];
};
