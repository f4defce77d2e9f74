import { words } from '../../support/actions.js';
import { back, choose, close, item, open, press, section, see, tab, type } from '../steps.js';

export default [
  {
    name: 'Credit at the till',
    login: 'cashier',
    stops: {
      PatientAccounts: [press('credit.accounts'), item('Ruth Adeyemi')],
      'PatientAccounts: take a payment': [press('credit.repay.open')],
      PatientAccount: [close, press('credit.statement')],
      'PatientAccount: a payment': [open('balances.kind.payment')],
      'PatientAccount: cancel a payment': [press('credit.repay.cancel')],
      'Pos: a patient with credit': [
        ...[close, close, back, back],
        item('Paracetamol'),
        press('patients.sale.add'),
        type('patients.search', 'walter'),
        item('Walter Kowalski'),
      ],
      'Pos: on account': [
        press('pos.charge'),
        see('pos.payment.due'),
        choose('terms.method.account'),
      ],
    },
  },
  {
    name: 'Credit in Finance',
    login: 'finance',
    stops: {
      'Finance: owed by patients': [
        section('Finance'),
        tab('finance.tab.owed'),
        item('Walter Kowalski'),
      ],
      'Finance: credit limit': [open('credit.limit.title')],
      'Finance: write off a debt': [close, press('credit.writeOff.open')],
      'PatientAccount: a write-off': [
        close,
        tab('finance.tab.till'),
        tab('finance.tab.owed'),
        type('credit.search', 'omar'),
        item('Omar Siddiqui'),
        press('credit.statement'),
        open('balances.kind.write_off'),
      ],
    },
  },
  {
    name: 'Paying credit back',
    login: 'finance',
    stops: {
      'Finance: pay back credit': [
        section('Finance'),
        tab('finance.tab.owed'),
        ({ page, pattern }) => words(page, pattern('balances.inCredit')).click(),
        press('credit.payback.open'),
      ],
    },
  },
];
