import { importFile } from '../../../server/test/support/imports.js';
import { createPharmacy } from '../../../server/test/support/people.js';
import { createStockedProduct } from '../../../server/test/support/products.js';
import { stateTours } from '../stateTours.js';
import { back, item, press, section, see, tab, type } from '../steps.js';

const PRICE_LIST = [
  'Stock list',
  'Name,MRP,Price,Prescription,Quantity,Lot,Expiry,Cost',
  'Zinc,9000,6000,no,12,Z1,06/2098,6000',
  'Zinc,9500,6200,no,30,Z2,09/2098,6200',
  'Amlodipine,1400000,900000,yes,,,,',
  'Iron,free,,no,,,,',
].join('\n');

// These stops change data, so they have a pharmacy of their own, whose shillings make amounts large.
const newOwner = async () => {
  const pharmacy = await createPharmacy({ currency: 'UGX', approvedAt: null });
  await createStockedProduct(pharmacy, { name: 'Amlodipine', price: '1200000' });
  const { admin } = pharmacy;
  await importFile(admin, 'Name,Price,Rx\nBoron,8000,no\nCopper,7000,no');
  // An edit gives that import's Undo something to keep.
  const [boron] = (await admin.get('/products?q=boron')).items;
  await admin.patch(`/products/${boron.id}`, { price: '8500' });
  return admin;
};

const chooseFile = async guide => {
  const chooser = guide.page.waitForEvent('filechooser');
  await press('imports.chooseFile')(guide);
  await (
    await chooser
  ).setFiles({ name: 'prices.csv', mimeType: 'text/csv', buffer: Buffer.from(PRICE_LIST) });
};

const choosePrice = ({ page }) => page.getByRole('radio', { name: 'MRP' }).click();

const undoEarlierImport = ({ page, pattern }) =>
  page
    .getByRole('button', { name: pattern('imports.sheet.undoNamed') })
    .last()
    .click();

export default [
  {
    name: 'New owner',
    login: newOwner,
    stops: {
      'Admin: not listed yet': [see('admin.listing.waiting.title')],
      'Pos: cash': [
        section('Pos'),
        item('Amlodipine'),
        press('pos.charge'),
        type('pos.payment.received', '2000000'),
      ],
      'Pos: sold': [press('pos.payment.complete'), see('pos.sold.title')],
      'Stocktake: to count': [
        section('Inventory'),
        tab('inventory.tab.stocktakes'),
        press('inventory.stocktake.start'),
        see('inventory.stocktake.review'),
      ],
      'Stocktake: a count': [
        item('Amlodipine'),
        type('inventory.lotLabel', '40'),
        press('inventory.stocktake.addLot'),
      ],
      'Stocktake: differences': [
        press('inventory.stocktake.removeLot'),
        press('inventory.stocktake.saveCount'),
        see('inventory.stocktake.none.uncounted'),
        press('inventory.stocktake.review'),
      ],
      ProductImport: [back, tab('inventory.tab.all'), press('products.import')],
      ImportColumns: [chooseFile, see('imports.columnsTitle')],
      'ImportResult: review': [choosePrice, press('imports.review'), see('imports.atLine')],
      'ImportResult: changes': [tab('imports.list.changed'), see('imports.change')],
      'ImportResult: notes': [tab('imports.list.noted'), see('imports.note.lowestPrice')],
      ImportResult: [press('imports.confirm'), see('imports.fixAndRepeat')],
      'ProductImport: recent': [back, see('imports.recent')],
      'ProductImport: undo': [undoEarlierImport, see('imports.sheet.undoTitle')],
      'ImportResult: undone': [press('imports.undoConfirm'), see('imports.kept.productEdited')],
    },
  },
  ...stateTours({
    name: 'Staff',
    sections: [
      'Pos',
      'Patients',
      'Review',
      'OrderQueue',
      'Inventory',
      'Procurement',
      'Suppliers',
      'Finance',
      'Reports',
      'Messaging',
      'Analytics',
    ],
    sizes: ['landscape', 'phone'],
    login: 'admin',
    emptyLogin: async () => (await createPharmacy()).admin,
  }),
];
