import { choose, open, section, see, tab } from '../steps.js';

const view = key => [open('reports.show'), choose(key)];

export default [
  {
    name: 'Month’s end',
    login: 'admin',
    stops: {
      'Reports: by line': [section('Reports'), ...view('reports.view.line')],
      'Reports: by payment': view('reports.view.payment'),
      'Reports: by cashier': view('reports.view.cashier'),
      'Reports: profit': [tab('reports.tab.profit'), see('books.steps')],
      'Reports: tax': [tab('reports.tab.tax'), see('books.tax.definition')],
      'Reports: accounts': [tab('reports.tab.journal'), see('books.changes')],
      'Reports: journal': view('reports.view.entry'),
      AccountCodes: [section('Admin'), open('books.codes.title')],
    },
  },
];
