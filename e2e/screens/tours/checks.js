import { close, item, open, press, section, see, tab, type } from '../steps.js';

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
];
