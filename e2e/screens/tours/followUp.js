import { close, item, press, section, see, tab } from '../steps.js';

const openEvidence = guide => guide.click('button', /^Losartan.*%/);

export default [
  {
    name: 'Follow-up',
    login: 'pharmacist',
    stops: {
      'Patients: follow-up': [
        section('Patients'),
        tab('followUp.title'),
        see('followUp.reason.urgent_reading'),
      ],
      'Patients: a call to make': [item('Victor'), see('followUp.cover.title')],
      'Patients: the outcome of a call': [press('followUp.record')],
      'Patients: evidence for days covered': [close, openEvidence, see('followUp.cover.supplies')],
      'Patients: program figures': [
        close,
        tab('followUp.figures.title'),
        see('followUp.figures.enrolled'),
      ],
    },
  },
];
