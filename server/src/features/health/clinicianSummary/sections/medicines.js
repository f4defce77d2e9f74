import { addCounts } from '@ambervial/domain/medicines/adherence';
import { describeCourse, describeDose, describeUse } from '@ambervial/domain/medicines/describe';
import { startsLater } from '@ambervial/domain/medicines/schedule';
import { productLabel } from '@ambervial/domain/products/productLabel';
import { amountsOf } from '@ambervial/domain/regimens/amounts';
import { dateIn } from '@ambervial/domain/time';
import { PDF_COLORS } from '../../../../documents/houseStyle.js';
import { heading, note, ruledTable } from './parts.js';

const COUNT_COLUMNS = ['taken', 'skipped', 'missed', 'share'];

const isCountOf = (medicine, counts) =>
  counts.medicineId === medicine.id &&
  ['name', 'strength', 'unit'].every(field => counts[field] === medicine[field]) &&
  amountsOf(medicine).includes(counts.units);

/** What the person takes today, what starts later, and what they took during the period and have stopped or changed. */
export const medicinesSection = (medicines, adherence, { t, format }) => {
  const now = Date.now();
  const row = (name, use, { taken, extra, skipped, missed, share, otherAmounts }) => [
    name,
    [...use, otherAmounts > 0 && t('medicines.summary.otherAmount', { count: otherAmounts })]
      .filter(Boolean)
      .join('\n'),
    ...[taken + extra, skipped, missed].map(count => format.number(count)),
    { text: share === null ? '–' : format.percent(share), bold: true },
  ];
  const medicineRow = medicine =>
    row(
      { text: productLabel(medicine), bold: !startsLater(medicine, now) },
      [
        describeUse(medicine, t, format),
        describeCourse(medicine, dateIn(now, medicine.timeZone), t, format),
      ],
      addCounts(adherence.filter(counts => isCountOf(medicine, counts))),
    );
  const pastRow = counts =>
    row(productLabel(counts), [describeDose(counts, t, format), format.period(counts)], counts);

  const table = ({ title, use, rows }) => ({
    ...ruledTable({
      widths: [125, 175, 30, 35, 37, 45],
      header: [title, use, ...COUNT_COLUMNS.map(name => t(`summary.medicines.${name}`))],
      rows,
    }),
    marginBottom: 10,
  });
  const titled = key => [{ text: t(key), bold: true, fontSize: 9, color: PDF_COLORS.brand }];

  const tables = [
    {
      title: t('summary.medicines.name'),
      use: t('summary.medicines.use'),
      rows: medicines.filter(medicine => !startsLater(medicine, now)).map(medicineRow),
    },
    {
      title: titled('medicines.summary.later'),
      use: t('medicines.summary.laterUse'),
      rows: medicines.filter(medicine => startsLater(medicine, now)).map(medicineRow),
    },
    {
      title: titled('medicines.summary.past'),
      use: t('medicines.summary.pastUse'),
      rows: adherence
        .filter(counts => !medicines.some(medicine => isCountOf(medicine, counts)))
        .map(pastRow),
    },
  ].filter(({ rows }) => rows.length > 0);

  return [
    heading(t('summary.medicines.title')),
    tables.length === 0
      ? t('summary.medicines.none')
      : [...tables.map(table), note(t('summary.medicines.note'))],
  ];
};
