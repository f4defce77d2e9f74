import { back, choose, close, discard, item, press, section, type } from '../steps.js';

export default [
  {
    name: 'Register',
    login: 'pharmacist',
    stops: {
      Register: [section('Register')],
      RegisterEntries: [item('Morphine')],
      'RegisterEntries: a supply': [item('Mwangi')],
      'RegisterEntries: correct it': [
        press('register.correct'),
        type('register.reallyLeft.supplied', '12'),
      ],
      'RegisterEntries: destroy': [close, discard, press('register.destroy')],
      'RegisterEntries: before a visitor': [choose('register.witness.visitor')],
      'RegisterEntries: check': [close, press('register.check')],
      'RegisterEntries: a difference': [close, back, item('Oxycodone')],
      'RegisterEntries: book it': [
        press('register.putRight'),
        type('register.field.countedUnits', '223'),
      ],
    },
  },
];
