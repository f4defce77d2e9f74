import { dialog } from '../../support/actions.js';
import { back, choose, close, item, press, section, see, tab, type } from '../steps.js';

export default [
  {
    name: 'Shifts',
    login: 'cashier',
    once: true,
    stops: {
      'Pos: start a shift': [section('Pos'), press('shifts.start.title')],
      'Pos: in a shift': [
        type('finance.step.openingFloat', '100'),
        choose('shifts.source.safe'),
        press('shifts.start.submit'),
        see('shifts.bar.show'),
      ],
      'Shift: take cash out': [
        press('shifts.bar.show'),
        press('shifts.moves.out.title'),
        type('finance.field.amount', '40'),
        choose('shifts.moves.out.reasons.safe'),
      ],
      Shift: [press('common.save'), ({ page }) => dialog(page).waitFor({ state: 'hidden' })],
      'Shift: count': [press('shifts.count.title'), see('shifts.count.isFinal')],
      'Shift: counted': [
        type('finance.step.countedCash', '58'),
        press('shifts.count.submit'),
        see('shifts.askFinance'),
      ],
    },
  },
  {
    name: 'Shifts in Finance',
    login: 'finance',
    stops: {
      'Finance: shifts': [section('Finance')],
      Shifts: [press('shifts.all')],
      'Shift: for Finance': [item(/Tom Lindqvist.*19:06/)],
      'Shift: correct': [press('shifts.correct.either')],
      'Finance: a close with its shifts': [
        close,
        back,
        back,
        tab('finance.tab.closes'),
        item('Hannah Weiss'),
      ],
    },
  },
];
