import { back, close, item, open, press, section, see, tab, type } from '../steps.js';

export default [
  {
    name: 'Printers',
    login: 'admin',
    stops: {
      'Admin: receipt footer': [section('Admin'), open('printing.settings.footer')],
      'Printers: none': [close, open('printing.title')],
      'Printers: adding one': [
        press('printing.kind.receipt.add'),
        type('printing.host', '192.168.1.50'),
      ],
      Printers: [press('common.save'), see('printing.isAutomatic.label')],
    },
  },
  {
    name: 'Shelf labels',
    login: 'inventory',
    stops: {
      'ShelfLabels: none': [tab('inventory.tab.prices'), press('printing.shelf.title')],
      ShelfLabels: [press('products.lines.add'), item('Amlodipine')],
      'ShelfLabels: repriced': [
        back,
        item('Skin and eyes'),
        see('prices.putBack'),
        press('printing.shelf.title'),
      ],
    },
  },
];
