import { close, discard, item, press, section, see, type } from '../steps.js';

const search = typed => type('patients.search', typed);

export default [
  {
    name: 'Patients',
    login: 'pharmacist',
    stops: {
      Patients: [section('Patients')],
      'Patients: add': [press('patients.add'), type('patients.field.dob', '5/12/41')],
      'Patients: a likely twin': [
        type('patients.field.dob', '1941-12-05'),
        type('patients.field.fullName', 'Peggy Doyle'),
        press('common.save'),
        see('patients.twinTitle'),
      ],
      'Patients: a record': [close, close, discard, search('maggie'), item('Maggie')],
      'Patients: allergies': [press('patients.allergies.edit')],
      'Patients: notes': [close, press('patients.notes.add')],
      'Patients: merge': [close, press('patients.merge.compare'), see('patients.merge.confirm')],
      'Patients: picker': [close, press('patients.merge.open')],
    },
  },
];
