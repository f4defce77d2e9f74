import { readFileSync } from 'node:fs';
import { checkDigitOf } from '@ambervial/domain/barcodes/gtin';
import { isService } from '@ambervial/domain/products/kinds';
import { addDays, DAY_MS } from '@ambervial/domain/time';
import Big from 'big.js';
import Papa from 'papaparse';
import { Product, Supplier } from '../../../server/src/db/models/index.js';
import { todayAt } from '../../../server/src/features/pharmacy/branches/todayAt.js';
import { addStock } from '../../../server/src/features/stock/ledger/ledger.js';
import { createRandom } from '../random.js';

const CATALOGUE = Papa.parse(readFileSync(new URL('../catalogue.csv', import.meta.url), 'utf8'), {
  header: true,
  skipEmptyLines: true,
}).data;

const SUPPLIERS = [
  {
    name: 'Northline Wholesale',
    contact: 'Ruth Adeyemi',
    phone: '+1 207 555 0142',
    email: 'accounts@northline.test',
    daysToPay: 30,
    terms: 'Delivers Tuesday and Friday',
  },
  { name: 'Atlantic Generics', email: 'orders@atlantic-generics.test', daysToPay: 45 },
  {
    name: 'Beacon Health Supplies',
    contact: 'Marc Duval',
    phone: '+1 207 555 0168',
    daysToPay: 0,
    terms: 'Cash on delivery',
  },
];

const PARTICULARS = {
  Paracetamol: { sellLoose: true },
  Amoxicillin: { sellLoose: true },
  'Ibuprofen Forte': { sellLoose: true, loosePrice: '0.30' },
  Ibuprofen: { otherBarcodes: ['2009000000018'] },
  Pseudoephedrine: { counterOnly: true, shelf: 'Behind the counter' },
  'Walking stick': { tracking: 'count', genericName: null, shelf: 'By the door' },
  'Blood pressure check': { tracking: 'none', genericName: null, form: null, shelf: null },
};

const CATEGORIES = [...new Set(CATALOGUE.map(row => row.category))];

const OUT_OF_STOCK = ['Salbutamol', 'Melatonin', 'Permethrin'];
const RUNNING_LOW = ['Azithromycin', 'Insulin glargine', 'Loratadine', 'Omeprazole', 'Zinc'];
const OPENED_DAYS_AGO = 70;

const random = createRandom(20);

// GS1 keeps the prefix 200 for use inside a shop, so these match no real pack.
const barcodeOf = index => {
  const digits = `200${String(index + 1).padStart(9, '0')}`;
  return digits + checkDigitOf(digits);
};

const shelfOf = ({ category }, index) =>
  `${'ABCDEFGHJKLMN'[CATEGORIES.indexOf(category)]}${(index % 4) + 1}`;

const addProducts = ({ tenant }, rows, taxRate = '5.5') =>
  Product.bulkCreate(
    rows.map((row, index) => ({
      ...row,
      tenantId: tenant.id,
      genericName: row.genericName || row.name,
      strength: row.strength || null,
      rxRequired: row.rx === 'yes',
      taxRate: row.rx === 'yes' ? '0' : taxRate,
      sku: `P${1001 + index}`,
      barcode: barcodeOf(index),
      shelf: shelfOf(row, index),
      ...PARTICULARS[row.name],
    })),
  );

const openingBatches = (product, branch, supplier) =>
  [random.between(80, 420), random.between(430, 900)].map(daysLeft => ({
    productId: product.id,
    batchNo: `${product.name[0]}${random.between(1000, 9999)}`,
    expiry: addDays(todayAt(branch), daysLeft),
    qty:
      RUNNING_LOW.includes(product.name) && branch.name === 'Market Street'
        ? random.between(5, 8)
        : random.between(25, 70),
    costPrice: Big(product.price).times(random.between(52, 68)).div(100).toFixed(2),
    supplierId: supplier?.id,
  }));

const stockUp = async (staff, { branches }, products, suppliers = []) => {
  for (const branch of branches) {
    const lines = products.flatMap((product, index) =>
      OUT_OF_STOCK.includes(product.name) || isService(product)
        ? []
        : openingBatches(product, branch, suppliers[index % suppliers.length]),
    );
    await addStock(staff, branch, lines, {
      reason: 'receive',
      at: new Date(Date.now() - OPENED_DAYS_AGO * DAY_MS),
    });
  }
};

export default async ({ harbour, cedar, maple, staff }) => {
  const suppliers = await Supplier.bulkCreate(
    SUPPLIERS.map(supplier => ({ ...supplier, tenantId: harbour.tenant.id })),
  );
  const products = await addProducts(harbour, CATALOGUE);
  await stockUp(staff.admin, harbour, products, suppliers);
  await stockUp(staff.otherAdmin, cedar, await addProducts(cedar, CATALOGUE.slice(0, 70)));
  await stockUp(maple.admin, maple, await addProducts(maple, CATALOGUE.slice(0, 12), '15'));

  return {
    suppliers,
    products,
    productNamed: name => products.find(product => product.name === name),
  };
};
