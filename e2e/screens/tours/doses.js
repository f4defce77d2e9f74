import { DAY_MS, inZone } from '@ambervial/domain/time';
import { INSULIN, TAPER } from '../../../server/test/support/medicines.js';
import { zoneAtNoon } from '../../../server/test/support/time.js';
import { patientAtNoon } from '../../support/doses.js';
import { back, choose, close, item, press, section, see, tab, type } from '../steps.js';

const dayIn = days => inZone(Date.now() + days * DAY_MS, zoneAtNoon());

const inTheMidstOfChanges = async () => {
  const addedAt = dayIn(-2).toMillis();
  const patient = await patientAtNoon(
    { name: 'Warfarin', times: ['22:00'], addedAt },
    { name: 'Ramipril', times: ['08:00', '20:00'], addedAt: Date.now() },
    { name: 'Prednisolone', startDate: dayIn(60).toISODate(), stockCount: 0 },
    { name: 'Amoxicillin', strength: '500 mg', startDate: dayIn(2).toISODate(), stockCount: 0 },
    {
      name: 'Methotrexate',
      schedule: 'weekdays',
      weekdays: [dayIn(-1).weekday],
      times: ['18:00'],
      unitsPerDose: 6,
      stockCount: 5,
      refillThreshold: 7,
      addedAt,
    },
  );
  const [{ id: medicineId }] = patient.medicines;
  const scheduledAt = dayIn(-1).set({ hour: 22 }).startOf('hour').toISO();
  await patient.post('/dose-logs', { medicineId, scheduledAt, status: 'taken' });
  await patient.patch(`/medicines/${medicineId}`, { strength: '1 mg', unitsPerDose: 3 });
  return patient;
};

const onEveryKind = async () => {
  const patient = await patientAtNoon(
    {
      name: 'Salbutamol',
      unit: 'puff',
      schedule: 'as_needed',
      maxPerDay: 1,
      stockCount: 5,
      refillAtDoses: 5,
    },
    { ...INSULIN, stockCount: 300 },
    { ...TAPER, startDate: dayIn(-6).toISODate(), stockCount: 30 },
    {
      name: 'Latanoprost',
      unit: 'drop',
      times: ['21:00'],
      stockCount: null,
      discardOn: dayIn(3).toISODate(),
    },
    { name: 'Estradiol', schedule: 'cycle', daysOn: 21, daysOff: 7, times: ['21:00'] },
  );
  const [inhaler, insulin] = patient.medicines;
  const taken = { status: 'taken', scheduledAt: dayIn(0).set({ hour: 8 }).startOf('hour').toISO() };
  await patient.post('/dose-logs', { ...taken, medicineId: inhaler.id });
  await patient.post('/dose-logs', {
    ...taken,
    medicineId: insulin.id,
    units: 14,
    takenAt: taken.scheduledAt,
  });
  return patient;
};

const tickWeekday =
  days =>
  ({ page }) =>
    page
      .getByRole('checkbox')
      .nth(dayIn(days).weekday - 1)
      .click();

export default [
  {
    name: 'Changed doses',
    login: inTheMidstOfChanges,
    largeText: true,
    stops: {
      'Today: earlier and late doses': [see('today.earlier')],
      'Medicines: a dose never asked for': [section('Medicines'), tab('medicines.tab.history')],
      'Medicines: weekly and later': [tab('medicines.tab.current'), item('Methotrexate')],
      'MedicineForm: a short gap': [
        press('common.edit'),
        tickWeekday(0),
        tickWeekday(-1),
        press('common.save'),
        see('medicines.shortGap.title'),
      ],
    },
  },
  {
    name: 'A new medicine',
    login: 'patient',
    stops: {
      'MedicineForm: suggestions': [
        section('Medicines'),
        press('medicines.add'),
        type('medicines.form.name', 'amlo'),
        ({ page, pattern }) =>
          page.getByRole('group', { name: pattern('medicines.form.suggestions') }).waitFor(),
      ],
      'MedicineForm: days on and off': [item('Amlodipine'), choose('medicines.schedule.cycle')],
    },
  },
  {
    name: 'Regimens',
    login: onEveryKind,
    largeText: true,
    stops: {
      'Today: every kind of medicine': [see('today.refill.low')],
      'Today: a new bottle': [press('medicines.discard.opened')],
      'Today: past the maximum': [close, press('medicines.logDose')],
      'Today: correct a dose': [close, press('medicines.details.open')],
      'Today: why it was skipped': [choose('medicines.status.skipped')],
      'Medicines: every kind': [choose('medicines.status.taken'), close, section('Medicines')],
      'Medicines: a taper': [item('Prednisolone')],
      'Medicines: one history': [press('medicines.history.open')],
      'MedicineForm: steps': [close, press('common.edit')],
      'MedicineForm: amounts by time': [
        back,
        press('common.closeDetails'),
        item('Insulin'),
        press('common.edit'),
      ],
    },
  },
];
