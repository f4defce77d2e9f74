import { back, choose, close, item, open, press, section, see, type } from '../steps.js';

export default [
  {
    name: 'Dispensing',
    login: 'pharmacist',
    largeText: true,
    stops: {
      'Patients: prescriptions': [
        section('Patients'),
        type('patients.search', 'oconnor'),
        item('Samuel'),
      ],
      'Patients: cancel a prescription': [
        press('dispensing.more'),
        press('dispensing.cancel.submit'),
      ],
      CorrectPrescription: [close, press('dispensing.more'), press('dispensing.correct.title')],
      'Dispense: a repeat': [back, press('dispensing.file.repeat')],
      'Dispense: an item’s choices': [press('dispensing.more')],
      'Dispense: a new prescription': [close, back, press('dispensing.file.add')],
      'Dispense: photo': [press('dispensing.photo.open')],
      'Dispense: unfinished': [
        close,
        press('dispensing.addMedicine'),
        type('products.search', 'clarithro'),
        item('Clarithromycin'),
        press('dispensing.fileOnly'),
        see('dispensing.unfinished'),
      ],
      'Dispense: directions': [
        type('dispensing.paper.prescriber', 'Dr Priya Raman'),
        open('dispensing.directions.title'),
        choose('dispensing.timing.twice'),
      ],
      Dispense: [press('common.done')],
    },
  },
];
