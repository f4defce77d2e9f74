import { dayReadings } from '@ambervial/domain/health/deviceRecords';
import { PROGRAMS } from '@ambervial/domain/programs/programs';
import { addDays, dateIn, datesOf, lastDays, MINUTE_MS, startOfDate } from '@ambervial/domain/time';
import { Enrollment } from '../../../server/src/db/models/index.js';
import { importReadings } from '../../../server/src/features/health/readingImports/importReadings.js';
import { syncMeasurements } from '../../../server/src/features/health/readings/syncMeasurements.js';
import { translatorFor } from '../../../server/src/translate.js';
import { asUpload } from '../asUpload.js';
import { createRandom } from '../random.js';

const DAYS = 120;

// Days ago, eGFR and ACR.
const KIDNEY_TESTS = [
  [930, 78, 11],
  [745, 76, 14],
  [560, 77, 13],
  [385, 73, 17],
  [205, 72, 19],
  [112, 70, 18],
  [21, 71, 22],
];

// By days ago.
const NOTES = { 2: 'Slept badly', 16: 'New cuff, left arm' };

/** A monitor's export, with a pressure a week for the time before the person had the app. */
const monitorFile = firstTyped => {
  const rows = Array.from({ length: 70 }, (_, week) =>
    [
      addDays(firstTyped, -7 * (week + 1)),
      '07:20',
      147 - Math.floor(week / 6) + ((week * 5) % 7),
      91 - Math.floor(week / 12) + (week % 4),
      68 + (week % 9),
    ].join(),
  );
  return asUpload(
    Buffer.from(['Date,Time,Systolic,Diastolic,Pulse', ...rows].join('\n')),
    'monitor.csv',
  );
};

export default async ({ patient }) => {
  const { between, pick } = createRandom(30);
  const now = Date.now();
  const zone = patient.timeZone;
  const today = dateIn(now, zone);
  // Nothing is typed yet today, so that a reading is due.
  const dates = datesOf(lastDays(DAYS, addDays(today, -1)));

  const typed = (type, date, hour, value1, value2) => {
    const takenAt = new Date(
      startOfDate(date, zone).getTime() + (hour * 60 + between(0, 50)) * MINUTE_MS,
    ).toISOString();
    return { type, value1, value2, takenAt, source: 'manual' };
  };
  const synced = (type, draw) =>
    dayReadings(
      type,
      dates.map(date => ({ date, value1: draw() })),
      { now, zone },
    ).map(reading => ({ ...reading, type }));

  const atHome = dates.flatMap((date, index) => {
    const toGo = 1 - index / DAYS;
    const pressure = hour => ({
      ...typed(
        'bp',
        date,
        hour,
        Math.round(133 + 17 * toGo) + between(-4, 5),
        Math.round(83 + 10 * toGo) + between(-3, 3),
      ),
      pulse: 66 + ((index * 5 + hour) % 11),
    });
    return [
      { ...pressure(7), note: NOTES[DAYS - index] },
      index % 3 === 2 && pressure(19),
      index % 2 === 1 && {
        ...typed('glucose', date, 7, (Math.round(64 + 12 * toGo) + between(-6, 8)) / 10),
        meal: 'before',
      },
      index % 4 === 3 &&
        typed('weight', date, 7, (Math.round(742 + 26 * toGo) + between(-3, 3)) / 10),
    ].filter(Boolean);
  });
  const items = [
    ...atHome,
    ...KIDNEY_TESTS.flatMap(([ago, egfr, acr]) => [
      typed('egfr', addDays(today, -ago), 9, egfr),
      typed('acr', addDays(today, -ago), 9, acr),
    ]),
    ...synced('heart_rate', () => between(68, 76)),
    ...synced('steps', () => between(3800, 8600)),
    ...synced('active_minutes', () => pick([0, 20, 25, 30, 35, 40, 45])),
  ];

  await syncMeasurements(patient, { items }, translatorFor('en'));
  await importReadings(patient, {}, monitorFile(dates[0]));
  await Enrollment.bulkCreate(
    Object.entries(PROGRAMS).map(([program, { targets }]) => ({
      profileId: patient.id,
      program,
      targets,
      startedAt: startOfDate(dates[0], zone),
    })),
  );
};
