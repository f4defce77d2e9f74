import { openChecks } from '../../../server/test/support/checks.js';
import { close, item, open, press, section, see, tab, type } from '../steps.js';

const cashierWithAllergicPatient = async () => {
  const { cashier, stock } = await openChecks(['Aspirin']);
  await stock('Aspirin', { rxRequired: false });
  return cashier;
};

export default [
  {
    name: 'Checks',
    login: 'pharmacist',
    stops: {
      'Patients: our interactions': [section('Patients'), tab('checks.pairs.title')],
      'Patients: add a pair': [press('checks.pairs.add')],
      'Inventory: substances': [
        close,
        section('Inventory'),
        item('Amlodipine'),
        open('checks.substances.title'),
      ],
      'Dispense: alerts': [
        close,
        section('Patients'),
        tab('owings.recordsTab'),
        type('patients.search', 'oconnor'),
        item('Samuel'),
        item('Clarithromycin'),
        see('checks.giveReason'),
      ],
      'Dispense: a reason': [press('checks.giveReason')],
    },
  },
  {
    name: 'An alert at a cashier’s till',
    login: cashierWithAllergicPatient,
    once: true,
    stops: {
      'Pos: ask the pharmacist': [
        item('Aspirin'),
        press('patients.sale.add'),
        type('patients.search', 'Samuel'),
        item('Samuel'),
        press('pos.charge'),
        see('checks.till.agreed'),
      ],
      'Pos: approving an alert': [press('checks.till.agreed'), see('pos.approval.pin')],
    },
  },
];
