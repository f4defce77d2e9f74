import { LOGINS } from '../../../dev/seed/logins.js';
import { PLACES } from '../../../dev/seed/places.js';
import { back, choose, close, item, open, press, section, see, tab, type } from '../steps.js';

const sellLoose = ({ page, pattern }) => page.getByText(pattern('pos.loose.sell')).last().click();

export default [
  {
    name: 'Cashier',
    login: 'cashier',
    stops: {
      'Pos: a cart': [
        item('Ibuprofen'),
        press('pos.cart.hold'),
        item('Amlodipine'),
        item('Paracetamol'),
      ],
      'Pos: sell loose': [sellLoose],
      'Pos: a loose line': [
        type('pos.loose.count', '10'),
        press('pos.loose.apply'),
        item('Paracetamol'),
      ],
      'Pos: held sales': [press('pos.held.title')],
      'Pos: discount': [close, press('pos.discount.add'), type('pos.discount.off', '25')],
      'Pos: sign-off': [press('pos.discount.apply'), press('pos.charge')],
      'Pos: split payment': [
        type('pos.approval.reference', 'RX-204'),
        type('pos.approval.pin', LOGINS.pharmacist.pin),
        press('pos.approval.approve'),
        see('pos.payment.due'),
        choose('terms.method.card'),
        type('pos.payment.amount', '2'),
        press('pos.payment.addPart'),
      ],
      'Pos: part paid': [close],
      SalesHistory: [press('pos.history.open')],
      'SalesHistory: refund': [
        open('pos.payment.method'),
        choose('terms.method.insurance'),
        press('refunds.open'),
      ],
      'OrderQueue: new': [close, section('OrderQueue')],
      'OrderQueue: reason': [press('orderQueue.reject.button')],
      'OrderQueue: waiting': [close, tab('orderQueue.tab.waiting')],
      'OrderQueue: ready': [tab('orderQueue.tab.ready')],
      'OrderQueue: out for delivery': [tab('orderQueue.tab.out')],
      'OrderQueue: closed': [tab('orderQueue.tab.closed')],
      Receipt: [press('orderQueue.receipt')],
    },
  },
  {
    name: 'Pharmacist',
    login: 'pharmacist',
    surroundings: { position: PLACES.Hillside },
    stops: {
      'Pos: outside the branch': [see('pos.branchCheck.blocked')],
      Review: [section('Review')],
      OrderReview: [press('review.start')],
      'OrderReview: shared details': [press('review.snapshot.open')],
      'OrderReview: products': [
        close,
        press('review.substituteNamed'),
        type('products.search', 'amlo'),
      ],
      'OrderReview: substitute': [item('Amlodipine')],
      'OrderReview: an image used before': [close, back, item('Joseph Mwangi')],
      Messaging: [section('Messaging'), item('She only needs your name')],
      QueuedOrder: [press('messaging.viewOrder')],
      'Messaging: new thread': [back, tab('messaging.kind.staff'), press('messaging.start')],
      'Inventory: read only': [
        close,
        section('Inventory'),
        tab('inventory.tab.expiring'),
        item('Amoxicillin'),
        item('A1180'),
      ],
      'Inventory: quarantine': [press('inventory.batchAction.quarantine')],
      'Inventory: recall a lot': [close, press('inventory.batchAction.recall')],
      'Inventory: recalls': [close, tab('inventory.tab.recalls')],
    },
  },
];
