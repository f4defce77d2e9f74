import { back, close, item, open, press, see, tab, toggle, type } from '../steps.js';

export default [
  {
    name: 'Prices',
    login: 'inventory',
    stops: {
      'Inventory: prices': [press('prices.review'), see('prices.setAnother')],
      'Inventory: a price below cost': [press('prices.setAnother')],
      'Repricing: applied': [close, item('Skin and eyes')],
      RepricingForm: [back, press('prices.reprice'), type('prices.percent', '5')],
      'Repricing: preview': [press('prices.preview'), see('prices.before')],
      'ProductForm: further details': [
        back,
        tab('inventory.tab.all'),
        press('products.add'),
        open('products.further'),
        toggle('products.field.sellLoose'),
      ],
    },
  },
];
