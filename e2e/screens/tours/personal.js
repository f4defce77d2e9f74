import { addPressure } from '../../../server/test/support/health.js';
import { patientAtNoon } from '../../support/doses.js';
import { stateTours } from '../stateTours.js';
import {
  back,
  choose,
  close,
  discard,
  item,
  open,
  press,
  section,
  see,
  tab,
  toggle,
  type,
} from '../steps.js';

const unwellAbroad = async () => {
  const patient = await patientAtNoon(
    {},
    { name: 'Bisoprolol', unitsPerDose: 0.5 },
    { name: 'Warfarin', times: ['07:30'] },
  );
  await addPressure(patient, 186, 104, 0);
  return patient.with({ profile: { timeZone: 'Australia/Darwin' } });
};

const tours = [
  {
    name: 'A bad day',
    login: unwellAbroad,
    once: true,
    surroundings: { reminderPermission: 'denied' },
    stops: {
      'Today: warnings': [
        see('today.takeAll.overdue'),
        see('today.zone.title'),
        see('health.urgent.advice'),
      ],
      'Medicines: reminders off': [section('Medicines'), see('medicines.permission.denied.title')],
      'Health: no pharmacy': [section('Health'), tab('health.tab.programs')],
      'Health: sync report': [
        press('health.sync.open'),
        press('health.sync.consent.agree'),
        see('health.sync.last'),
      ],
    },
  },
  {
    name: 'Today',
    stops: {
      Today: [see('today.attention')],
      RecallNotice: [press('common.view')],
      'Today: add a reading': [back, press('today.logReading')],
      'Today: a reading refused as too high': [
        type('health.systolic', '270'),
        type('health.diastolic', '150'),
        press('common.save'),
      ],
      'Today: discard changes': [close],
      'Today: evidence': [discard, press('programs.evidence.open')],
      Program: [close, press('programs.openNamed')],
      'Program: targets': [press('programs.changeTarget')],
      'Program: leave': [close, press('programs.leave')],
      Measurement: [close, press('health.type.bp')],
    },
  },
  {
    name: 'Health',
    stops: {
      Health: [section('Health')],
      'Health: sync consent': [press('health.sync.open')],
      'Health: summary': [close, press('health.share.open')],
      ReadingHistory: [close, press('health.history.title')],
      'ReadingHistory: edit': [press('health.reading.editNamed')],
      'ReadingHistory: delete': [close, press('health.reading.deleteNamed')],
      'Health: programs': [close, back, tab('health.tab.programs')],
      'Health: kidney evidence': [
        ({ page, pattern }) =>
          page
            .getByRole('button', { name: pattern('programs.evidence.open') })
            .nth(1)
            .click(),
      ],
    },
  },
  {
    name: 'Medicines',
    stops: {
      Medicines: [section('Medicines')],
      'Medicines: add stock': [press('medicines.addStock')],
      'Medicines: stop': [close, press('medicines.stop.label')],
      'Medicines: as needed': [close, item('Paracetamol')],
      'Medicines: an earlier dose': [press('medicines.logEarlier')],
      'Medicines: list': [close, press('common.closeDetails')],
      'Medicines: stopped': [tab('medicines.tab.past')],
      'Medicines: calendar': [tab('medicines.tab.history')],
      MedicineForm: [
        press('medicines.add'),
        choose('medicines.schedule.weekdays'),
        press('common.save'),
      ],
    },
  },
  {
    name: 'Shop',
    stops: {
      Refill: [press('medicines.refill')],
      Pharmacy: [section('Pharmacy')],
      'Pharmacy: choose another': [open('shop.pharmacy.changeName')],
      'Pharmacy: out of stock': [close, type('shop.catalogue.search', 'melat'), item('Melatonin')],
      'Pharmacy: product': [close, type('shop.catalogue.search', 'amlo'), item('Amlodipine')],
      'Pharmacy: cart': [press('shop.cart.add')],
      Checkout: [press('shop.checkout.title')],
      'Checkout: delivery': [choose('orders.fulfilment.delivery'), see('shop.checkout.mapHint')],
      'Checkout: camera': [press('shop.prescription.camera')],
      'Checkout: health details': [close, toggle('orders.snapshot.toggle')],
    },
  },
  {
    name: 'My orders',
    stops: {
      Order: [
        ({ page, pattern }) =>
          page
            .getByRole('group', { name: pattern('orders.card.offer') })
            .getByRole('button')
            .click(),
      ],
      'Order: prescription': [press('orders.viewPrescription')],
      'Order: shared details': [close, press('orders.snapshot.see')],
      'Order: cancel': [close, press('orders.cancel.button')],
      'Thread: with the pharmacy': [close, open('orders.messages')],
      Orders: [section('Pharmacy'), open('orders.title')],
      'Orders: a past order': [tab('orders.tab.past'), item('Vitamin D3')],
      Supply: [open('orders.supply.new.button')],
    },
  },
  {
    name: 'Account',
    stops: {
      Account: [section('Account')],
      'Account: details': [item('Hélène')],
      'Account: language': [close, open('account.language')],
      'Account: time zone': [close, open('account.timeZone')],
      'Account: list of zones': [open('account.timeZone')],
      'Account: units': [close, close, open('account.units.title')],
      'Account: password': [close, open('account.password.change')],
      'Account: invite code': [close, open('workspaces.code.title')],
      'Account: deletion': [close, open('account.deletion.title')],
      Devices: [close, open('account.devices.title')],
      Privacy: [back, open('account.privacy.title')],
      CreatePharmacy: [back, open('workspaces.create.title')],
    },
  },
];

export default [
  ...tours.map(tour => ({ login: 'patient', largeText: true, ...tour })),
  ...stateTours({
    name: 'Personal sections',
    sections: ['Today', 'Health', 'Medicines', 'Pharmacy'],
    login: 'patient',
    emptyLogin: 'newcomer',
  }),
];
