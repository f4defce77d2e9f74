import { back, choose, close, item, press, section, see, tab, type } from '../steps.js';

export default [
  {
    name: 'Repeats',
    login: 'patient',
    largeText: true,
    stops: {
      'Today: an offer': [see('repeats.offer.new.title')],
      'Medicines: prescriptions': [section('Medicines'), tab('medicines.tab.prescriptions')],
      'Checkout: a repeat': [press('medicines.refill'), see('repeats.checkout.onFile')],
      'Checkout: for someone else': [
        choose('repeats.recipient.other'),
        type('repeats.recipient.dob', '30/5/2019'),
      ],
    },
  },
  {
    name: 'Repeats in review',
    login: 'pharmacist',
    stops: {
      'OrderReview: for someone else': [section('Review'), item('Levothyroxine')],
      'OrderReview: choose the record': [press('repeats.review.choose')],
      'OrderReview: a record and its checks': [
        close,
        back,
        item('Apixaban'),
        see('checks.takesNow.title'),
      ],
      FileFromOrder: [press('repeats.review.file')],
    },
  },
];
