import { close, item, open, press, section, see, toggle, type } from '../steps.js';

const openRecord = name => [type('patients.search', name), item(name)];

export default [
  {
    name: 'Sharing',
    login: 'patient',
    stops: {
      'Program: who looked': [press('programs.openNamed'), see('sharing.whoLooked')],
      'Program: what sharing means': [toggle('sharing.medicines.toggle')],
    },
  },
  {
    name: 'Sharing, the chart',
    login: 'pharmacist',
    stops: {
      'Patients: a shared chart': [
        section('Patients'),
        ...openRecord('Moreau'),
        open('health.type.bp'),
        see('sharing.record.recent'),
      ],
      'Patients: a reading at the counter': [close, press('health.add')],
    },
  },
  {
    name: 'Sharing, a walk-in',
    login: 'pharmacist',
    stops: {
      'Patients: a walk-in’s chart': [
        section('Patients'),
        ...openRecord('Ruth Adeyemi'),
        open('health.type.bp'),
        see('sharing.counter.title'),
      ],
      'Patients: readings on a record': [close],
    },
  },
];
