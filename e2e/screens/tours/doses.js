import { DAY_MS, inZone } from '@ambervial/domain/time';
import { zoneAtNoon } from '../../../server/test/support/time.js';
import { patientAtNoon } from '../../support/doses.js';
import { item, press, section, see, tab } from '../steps.js';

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
];
