import { close, item, press, section, see, tab, type } from '../steps.js';

export default [
  {
    name: 'Owings',
    login: 'pharmacist',
    stops: {
      'Patients: owings': [section('Patients'), tab('owings.title')],
      'Patients: an owing in stock': [item('Ezetimibe')],
      'Patients: close an owing': [press('owings.close')],
      'Pos: a reference used before': [
        close,
        section('Pos'),
        item('Amlodipine'),
        press('pos.charge'),
        type('pos.approval.reference', 'rx 118'),
        press('pos.approval.approve'),
        see('pos.approval.usedBefore'),
      ],
    },
  },
];
