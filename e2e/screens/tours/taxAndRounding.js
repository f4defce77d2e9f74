import { close, item, open, press, section, see, toggle } from '../steps.js';

export default [
  {
    name: 'Tax and rounding',
    login: 'canadianAdmin',
    stops: {
      'Admin: tax and cash': [section('Admin')],
      'Admin: including tax': [toggle('pricing.settings.addedTax')],
      'Admin: cash rounding': [close, open('pricing.rounding')],
      'Pos: added tax': [close, section('Pos'), item('Paracetamol'), see('sales.receipt.subtotal')],
      'Pos: rounded cash': [press('pos.charge'), see('pricing.dueRoundedFrom')],
      'SalesHistory: added tax and rounding': [close, press('pos.history.open')],
      'SalesHistory: a rounded refund': [press('refunds.open'), press('refunds.everything')],
    },
  },
];
