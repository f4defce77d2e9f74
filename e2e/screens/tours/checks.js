import { close, item, open, press, section, tab } from '../steps.js';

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
    },
  },
];
