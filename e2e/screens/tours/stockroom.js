import { back, close, discard, item, open, press, section, see, tab } from '../steps.js';

export default [
  {
    name: 'Stock officer',
    login: 'inventory',
    stops: {
      Inventory: [item('Amlodipine')],
      'Inventory: adjust': [press('inventory.adjust.open')],
      'Inventory: add stock': [close, press('inventory.opening.open')],
      'Inventory: reorder level': [close, open('inventory.reorderLevel')],
      'Inventory: moves': [close, press('inventory.allMoves')],
      ProductForm: [close, open('inventory.details')],
      PurchaseOrderForm: [
        back,
        press('inventory.reorder'),
        press('products.lines.add'),
        item('Aciclovir'),
      ],
      'PurchaseOrderForm: suppliers': [open('procurement.supplier')],
      'Inventory: filtered': [
        close,
        back,
        discard,
        tab('inventory.tab.out'),
        press('inventory.filter'),
      ],
      'Inventory: stocktakes': [tab('inventory.tab.stocktakes')],
      'Stocktake: posted': [open('inventory.move.stocktake')],
      'Inventory: transfers': [back, tab('inventory.tab.transfers')],
      'Inventory: arrival': [press('inventory.transfer.receive')],
      TransferForm: [
        close,
        press('inventory.transfer.new'),
        press('products.lines.add'),
        item('Amlodipine'),
      ],
      'Procurement: a draft': [section('Procurement')],
      'Procurement: partly received': [item('Atlantic Generics'), see('procurement.receivedOf')],
      ReceiveDelivery: [press('procurement.receive')],
      'Procurement: suggested': [back, tab('procurement.tab.suggested')],
      Suppliers: [section('Suppliers')],
      'Suppliers: edit': [press('common.edit')],
      'Reports: valuation': [close, section('Reports')],
      'Reports: expiring': [tab('reports.tab.expiring')],
    },
  },
];
