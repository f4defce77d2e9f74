import { describeDose, describeSchedule } from '@ambervial/domain/medicines/describe';
import { heading, note, ruledTable } from './parts.js';

const COLUMNS = ['name', 'use', 'taken', 'skipped', 'missed', 'share'];
const NO_LOGS = { taken: 0, extra: 0, skipped: 0, missed: 0, share: null };

/** What the person takes now, then what they took during the period and have since stopped. */
export const medicinesSection = (medicines, adherence, { t, format }) => {
  const row = ({ name, strength }, use, { taken, extra, skipped, missed, share } = NO_LOGS) => [
    { text: [name, strength].filter(Boolean).join(' '), bold: true },
    use,
    ...[taken + extra, skipped, missed].map(count => format.number(count)),
    { text: share === null ? '–' : format.percent(share), bold: true },
  ];
  const rows = [
    ...medicines.map(medicine =>
      row(
        medicine,
        `${describeDose(medicine, t, format)} · ${describeSchedule(medicine, t, format)}`,
        adherence.find(({ medicineId }) => medicineId === medicine.id),
      ),
    ),
    ...adherence
      .filter(({ medicineId }) => !medicines.some(({ id }) => id === medicineId))
      .map(counts => row(counts, t('summary.medicines.stopped'), counts)),
  ];

  return [
    heading(t('summary.medicines.title')),
    rows.length === 0
      ? t('summary.medicines.none')
      : [
          ruledTable({
            widths: [125, 175, 30, 35, 37, 45],
            header: COLUMNS.map(name => t(`summary.medicines.${name}`)),
            rows,
          }),
          note(t('summary.medicines.note')),
        ],
  ];
};
