import './support/realConditions';
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { addDays, dateIn } from '@ambervial/domain/time';
import { cleanupAsync, fireEvent, screen } from '@testing-library/react-native/pure';
import { hostViews, openApp, settle, showScreen } from './support/openApp';

const today = dateIn(Date.now(), 'utc');
const lastMonth = { from: addDays(today, -30), to: today };
const signingUp = { purpose: 'signUp', email: 'ada@example.com' };

// For each screen: words that it must show, and its params.
const SIGNED_OUT = {
  SignIn: () => ['Sign in'],
  Email: () => ['Email', signingUp],
  Code: () => [signingUp.email, signingUp],
};
const BEFORE_A_WORKSPACE = {
  Workspaces: () => ['Admin'],
  Welcome: () => ['name'],
  FirstRun: () => ['Joining a team'],
  CreatePharmacy: () => ['Currency'],
};
const PERSONAL = {
  Today: () => ['Metformin'],
  Health: () => ['mmHg'],
  Measurement: () => ['mmHg', { type: 'bp' }],
  ReadingHistory: () => ['mmHg', { type: 'bp' }],
  ReadingImport: () => ['monitor.csv'],
  ReadingImportReview: ({ readingsPreview: preview }) => [
    '81.4 kg',
    { preview, file: { name: 'scale.csv' } },
  ],
  Program: () => ['mmHg', { program: 'bp' }],
  Medicines: ({ medicine }) => [medicine.name],
  MedicineForm: ({ medicine }) => ['Save', { id: medicine.id }],
  Pharmacy: ({ branchId }) => ['Bought before', { branchId }],
  Refill: ({ medicine }) => [medicine.name, { medicineId: medicine.id, rematch: true }],
  Checkout: ({ branchId }) => ['cart', { branchId }],
  Orders: ({ order }) => [`Order ${order.number}`],
  Order: ({ order }) => [`Order ${order.number}`, { id: order.id }],
  Supply: ({ product }) => [product.name, { supply: { ...product, units: 28 } }],
  RecallNotice: ({ notice }) => [notice.batchNo, { notice }],
  Thread: ({ order }) => [`Order ${order.number}`, { orderId: order.id }],
  AskPharmacist: () => ['not an emergency service'],
  Account: () => ['patient@ambervial.test'],
  PharmacyRecords: () => ['Harbour Pharmacy'],
  Devices: () => ['This device'],
  Privacy: () => ['What we keep'],
};
const STAFF = {
  Overview: () => ['Sold today'],
  Pos: () => ['Paracetamol'],
  SalesHistory: ({ sale }) => [sale.total],
  Receipt: ({ sale }) => [sale.total, { saleId: sale.id }],
  Patients: () => ['Beatriz Fonseca'],
  Review: () => ['Waiting'],
  OrderReview: ({ order }) => [`Order ${order.number}`, { id: order.id }],
  OrderQueue: () => ['Pickup'],
  QueuedOrder: ({ order }) => [`Order ${order.number}`, { id: order.id }],
  Inventory: ({ product }) => [product.name, { productId: product.id }],
  Stocktake: ({ product, stocktake }) => [product.name, { id: stocktake.id }],
  Register: () => ['Morphine'],
  RegisterEntries: ({ product }) => ['No entries', { productId: product.id }],
  TransferForm: () => ['Send'],
  ProductForm: ({ product }) => ['Edit product', { id: product.id }],
  ProductImport: () => ['products.csv'],
  ImportColumns: ({ preview }) => ['Zinc lozenges', { preview, file: { name: 'products.csv' } }],
  ImportResult: ({ productImport }) => ['Arnica gel', { id: productImport.id }],
  RepricingForm: () => ['Raise by'],
  ShelfLabels: () => ['No products chosen'],
  Printers: () => ['Receipt printer'],
  Repricing: ({ repricing: { id, category } }) => [category, { id }],
  Procurement: ({ purchaseOrder: { id, supplierName } }) => [supplierName, { openId: id }],
  PurchaseOrderForm: ({ product }) => [product.name, { productId: product.id }],
  ReceiveDelivery: ({ purchaseOrder: { id, number } }) => [`Purchase order ${number}`, { id }],
  Delivery: ({ delivery: { id, supplierName } }) => [supplierName, { id }],
  CorrectDelivery: ({ delivery: { id, number } }) => [`Delivery ${number}`, { id }],
  Suppliers: ({ purchaseOrder }) => [purchaseOrder.supplierName],
  Supplier: ({ purchaseOrder }) => ['Invoice', { id: purchaseOrder.supplierId }],
  SupplierReturnForm: ({ purchaseOrder: { supplierId, supplierName } }) => [
    supplierName,
    { supplierId },
  ],
  PatientAccounts: () => ['Ruth Adeyemi'],
  PatientAccount: ({ debtor }) => [debtor.fullName, { id: debtor.id }],
  Finance: () => ['Cash'],
  Shifts: ({ shift }) => [shift.staffName],
  Shift: ({ shift }) => ['Counted cash', { id: shift.id }],
  Insurers: ({ claim }) => [claim.insurerName],
  Insurer: ({ claim }) => [claim.reference, { id: claim.insurerId }],
  Claim: ({ claim: { id, insurerId, total } }) => [total, { id, insurerId }],
  Reports: () => ['$'],
  SalesRows: () => ['$', lastMonth],
  Messaging: ({ order }) => [`Order ${order.number}`],
  Analytics: () => ['$'],
  OrderFills: () => ['supplied', lastMonth],
  StockOuts: ({ branchId }) => ['Main', { branchId, branchName: 'Main' }],
  Admin: () => ['Harbour Pharmacy'],
  AccountCodes: () => ['Who owes what'],
  BranchForm: ({ branchId }) => ['Latitude', { id: branchId }],
};
const PHARMACIST = {
  FileFromOrder: ({ order: { id, branchId, lines } }) => [
    'Prescriber',
    { id, branchId, productIds: [lines[0].productId] },
  ],
  PatientImport: () => ['NKDA'],
  PatientImportReview: ({ patientsPreview: preview }) => [
    'Anne Baptiste',
    { preview, file: { name: 'patients.csv' } },
  ],
  Dispense: ({ prescription: { patientId, items } }) => [
    'Serious interaction',
    { patientId, itemIds: items.map(item => item.id) },
  ],
  CorrectPrescription: ({ prescription: { id, patientId, items } }) => [
    items[0].name,
    { id, patientId },
  ],
};

const REGISTERED = Object.assign(
  {},
  ...readdirSync('src/screens', { recursive: true })
    .filter(path => path.endsWith('screens.js'))
    .map(path => require(`../../src/screens/${path}`).default),
);

let server;
let demo;

beforeAll(async () => {
  server = fork(require.resolve('./support/demoServer.mjs'));
  demo = await new Promise((resolve, reject) =>
    server
      .once('message', resolve)
      .once('disconnect', () => reject(new Error('The server stopped'))),
  );
}, 180000);

afterAll(async () => {
  if (server.connected) {
    server.disconnect();
    await once(server, 'exit');
  }
});

const stringsIn = matches =>
  hostViews(matches).flatMap(view => view.children.filter(child => typeof child === 'string'));
const wordsShown = () =>
  stringsIn(view => view.type === 'Text')
    .join(' ')
    .replaceAll('\u00a0', ' ');

const openWorkspace = async name => {
  await showScreen('Workspaces');
  fireEvent.press(screen.getByRole('button', { name }));
  await settle();
};

// Jest lays nothing out, and grids and charts wait for their width.
const layOut = () => {
  const nativeEvent = { layout: { x: 0, y: 0, width: 800, height: 600 } };
  for (const view of hostViews(({ type, props }) => type === 'View' && props.onLayout)) {
    fireEvent(view, 'layout', { nativeEvent, persist: () => {} });
  }
  return settle();
};

const testScreens = cases =>
  test.each(Object.keys(cases))('%s renders', async name => {
    const [words, params] = cases[name](demo);
    await showScreen(name, params);
    await layOut();

    expect(screen.UNSAFE_queryAllByType(REGISTERED[name]).length).toBe(1);
    expect(wordsShown()).toContain(words);
    expect(wordsShown()).not.toMatch(/undefined|NaN|Invalid DateTime/);
    // A browser shows these, and a tablet does not.
    expect(stringsIn(view => view.type !== 'Text')).toEqual([]);
  });

test('every registered screen has a case here', () => {
  expect(
    Object.keys({
      ...SIGNED_OUT,
      ...BEFORE_A_WORKSPACE,
      ...PERSONAL,
      ...STAFF,
      ...PHARMACIST,
    }).sort(),
  ).toEqual(Object.keys(REGISTERED).sort());
});

describe('signed out', () => {
  beforeAll(() => openApp(demo.apiUrl));
  afterAll(cleanupAsync);
  testScreens(SIGNED_OUT);
});

describe('a patient', () => {
  let socket;
  beforeAll(async () => {
    socket = await openApp(demo.apiUrl, demo.sessions.patient);
    socket.accept();
  });
  afterAll(cleanupAsync);
  testScreens(PERSONAL);

  test('an order cancelled elsewhere changes on screen when the socket says so', async () => {
    const { apiUrl, order, sessions } = demo;
    await showScreen('Order', { id: order.id });
    await fetch(`${apiUrl}/orders/${order.id}/cancel`, {
      method: 'POST',
      headers: { Authorization: `Bearer ${sessions.patient.token}` },
    });
    await settle();
    expect(wordsShown()).not.toContain('Cancelled');

    socket.orderUpdated(order.id, 'cancelled');
    await settle();
    expect(wordsShown()).toContain('Cancelled');
  });
});

describe('an admin', () => {
  beforeAll(() => openApp(demo.apiUrl, demo.sessions.admin));
  afterAll(cleanupAsync);
  testScreens(BEFORE_A_WORKSPACE);

  describe('at the pharmacy', () => {
    beforeAll(() => openWorkspace(/Admin/));
    testScreens(STAFF);
  });
});

describe('a pharmacist', () => {
  beforeAll(async () => {
    await openApp(demo.apiUrl, demo.sessions.pharmacist);
    await openWorkspace(/Pharmacist/);
  });
  afterAll(cleanupAsync);
  testScreens(PHARMACIST);
});
