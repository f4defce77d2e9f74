import { back, choose, close, discard, item, open, press, section, tab, type } from '../steps.js';

export default [
  {
    name: 'Suppliers',
    login: 'admin',
    stops: {
      'Suppliers: one that is overdue': [section('Suppliers'), item('Northline')],
      'Suppliers: pay': [press('suppliers.pay'), choose('terms.method.cash')],
      Supplier: [close, discard, open('suppliers.tab.statement')],
      'Supplier: a credit note': [open('balances.kind.credit_note')],
      'Supplier: a payment': [close, open('balances.kind.payment')],
      'Supplier: cancel a payment': [press('suppliers.cancelPayment')],
      'Supplier: products': [close, close, tab('suppliers.tab.products')],
      'Supplier: orders': [tab('suppliers.tab.orders')],
      'SupplierReturnForm: batches': [
        press('suppliers.sendBack'),
        press('products.lines.add'),
        item('Amoxicillin'),
      ],
      SupplierReturnForm: [open('suppliers.source.lot'), type('inventory.field.looseQty', '5')],
      'Suppliers: invoices to pay': [back, discard, back, tab('suppliers.tab.toPay')],
      'Suppliers: archived': [tab('suppliers.tab.archived')],
    },
  },
];
