import { back, choose, close, discard, item, open, press, section, tab, type } from '../steps.js';

export default [
  {
    name: 'Insurers and claims',
    login: 'admin',
    stops: {
      Insurers: [section('Admin'), open('insurers.title'), item('Pine State')],
      'Insurers: edit': [press('insurers.edit')],
      'Finance: owed by insurers': [
        close,
        section('Finance'),
        tab('finance.tab.owed'),
        choose('credit.owedBy.insurer'),
        item('Casco'),
      ],
      'Finance: a new claim': [press('insurers.claim.new')],
      'Finance: an insurer’s payment': [close, press('insurers.payment.record')],
      'Insurer: statement': [close, open('insurers.tab.statement')],
      'Receipt: a moved share': [open('balances.kind.moved_out')],
      'Receipt: change insurer': [press('insurers.move.open')],
      Insurer: [close, back, tab('insurers.tab.claims')],
      'Claim: answered': [item('CL-1')],
      Claim: [back, item('CL-3')],
      'Claim: paid short': [item('Yeboah'), choose('insurers.answer.choice.short')],
      'Claim: cancel': [close, discard, press('insurers.claim.cancel')],
    },
  },
  {
    name: 'Insurers at the counter',
    login: 'pharmacist',
    stops: {
      'Patients: cover': [
        section('Patients'),
        type('patients.search', 'oconnor'),
        item('Samuel'),
        open('insurers.cover.title'),
      ],
      'Dispense: the insurer’s share': [close, press('dispensing.file.repeat')],
      'Pos: the insurer’s share': [
        section('Pos'),
        item('Paracetamol'),
        item('Cetirizine'),
        press('patients.sale.add'),
        type('patients.search', 'oconnor'),
        item('Samuel'),
      ],
      'Pos: covered lines': [item('Casco')],
      'Pos: a caution before the sale': [close, press('pos.charge')],
      'Pos: a typed insurance payment': [
        press('common.continue'),
        choose('terms.method.insurance'),
      ],
    },
  },
];
