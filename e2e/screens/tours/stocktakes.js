import { createPharmacy } from '../../../server/test/support/people.js';
import { secondBranch } from '../../../server/test/support/stock.js';
import { openCount } from '../../../server/test/support/stocktakes.js';
import { press, see, tab } from '../steps.js';

// A branch has one open stocktake, so this tour has a pharmacy of its own.
const interruptedCounter = async () => {
  const pharmacy = await createPharmacy();
  const shelf = await openCount(pharmacy, { A: 5, B: 10 });
  await shelf.count({ A: 3, B: 10, C: 6 });
  await shelf.send(5, await secondBranch(pharmacy));
  await shelf.deliver(10, 'C');
  return pharmacy.inventory;
};

export default [
  {
    name: 'Stocktake review',
    login: interruptedCounter,
    stops: {
      'Stocktake: questions': [
        tab('inventory.tab.stocktakes'),
        press('inventory.stocktake.resume'),
        press('inventory.stocktake.checkQuestions'),
        see('inventory.stocktake.answer.none_sent'),
      ],
      'Stocktake: shifted between lots': [press('inventory.stocktake.review')],
    },
  },
];
