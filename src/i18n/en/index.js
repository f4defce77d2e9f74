import accountMessages from '@ambervial/domain/messages/en/account.json';
import adminMessages from '@ambervial/domain/messages/en/admin.json';
import authMessages from '@ambervial/domain/messages/en/auth.json';
import balancesMessages from '@ambervial/domain/messages/en/balances.json';
import booksMessages from '@ambervial/domain/messages/en/books.json';
import checksMessages from '@ambervial/domain/messages/en/checks.json';
import consentsMessages from '@ambervial/domain/messages/en/consents.json';
import creditMessages from '@ambervial/domain/messages/en/credit.json';
import deliveriesMessages from '@ambervial/domain/messages/en/deliveries.json';
import errorsMessages from '@ambervial/domain/messages/en/errors.json';
import financeMessages from '@ambervial/domain/messages/en/finance.json';
import healthMessages from '@ambervial/domain/messages/en/health.json';
import importsMessages from '@ambervial/domain/messages/en/imports.json';
import insurersMessages from '@ambervial/domain/messages/en/insurers.json';
import inventoryMessages from '@ambervial/domain/messages/en/inventory.json';
import labelsMessages from '@ambervial/domain/messages/en/labels.json';
import medicinesMessages from '@ambervial/domain/messages/en/medicines.json';
import messagingMessages from '@ambervial/domain/messages/en/messaging.json';
import ordersMessages from '@ambervial/domain/messages/en/orders.json';
import owingsMessages from '@ambervial/domain/messages/en/owings.json';
import patientsMessages from '@ambervial/domain/messages/en/patients.json';
import prescriptionsMessages from '@ambervial/domain/messages/en/prescriptions.json';
import pricesMessages from '@ambervial/domain/messages/en/prices.json';
import pricingMessages from '@ambervial/domain/messages/en/pricing.json';
import printingMessages from '@ambervial/domain/messages/en/printing.json';
import procurementMessages from '@ambervial/domain/messages/en/procurement.json';
import productsMessages from '@ambervial/domain/messages/en/products.json';
import quotasMessages from '@ambervial/domain/messages/en/quotas.json';
import recallsMessages from '@ambervial/domain/messages/en/recalls.json';
import refundsMessages from '@ambervial/domain/messages/en/refunds.json';
import registerMessages from '@ambervial/domain/messages/en/register.json';
import repeatsMessages from '@ambervial/domain/messages/en/repeats.json';
import reportsMessages from '@ambervial/domain/messages/en/reports.json';
import salesMessages from '@ambervial/domain/messages/en/sales.json';
import shiftsMessages from '@ambervial/domain/messages/en/shifts.json';
import shopMessages from '@ambervial/domain/messages/en/shop.json';
import stockMessages from '@ambervial/domain/messages/en/stock.json';
import summaryMessages from '@ambervial/domain/messages/en/summary.json';
import suppliersMessages from '@ambervial/domain/messages/en/suppliers.json';
import termsMessages from '@ambervial/domain/messages/en/terms.json';
import validationMessages from '@ambervial/domain/messages/en/validation.json';
import account from './account.json';
import admin from './admin.json';
import analytics from './analytics.json';
import auth from './auth.json';
import balances from './balances.json';
import books from './books.json';
import checks from './checks.json';
import common from './common.json';
import credit from './credit.json';
import deliveries from './deliveries.json';
import dispensing from './dispensing.json';
import finance from './finance.json';
import followUp from './followUp.json';
import health from './health.json';
import imports from './imports.json';
import insurers from './insurers.json';
import inventory from './inventory.json';
import labels from './labels.json';
import medicines from './medicines.json';
import messaging from './messaging.json';
import orderQueue from './orderQueue.json';
import orders from './orders.json';
import overview from './overview.json';
import owings from './owings.json';
import patients from './patients.json';
import pos from './pos.json';
import prices from './prices.json';
import printing from './printing.json';
import procurement from './procurement.json';
import products from './products.json';
import programs from './programs.json';
import recalls from './recalls.json';
import refunds from './refunds.json';
import register from './register.json';
import repeats from './repeats.json';
import reports from './reports.json';
import review from './review.json';
import sharing from './sharing.json';
import shifts from './shifts.json';
import shop from './shop.json';
import suppliers from './suppliers.json';
import today from './today.json';
import workspaces from './workspaces.json';

export default [
  {
    account: accountMessages,
    admin: adminMessages,
    auth: authMessages,
    balances: balancesMessages,
    books: booksMessages,
    checks: checksMessages,
    consents: consentsMessages,
    credit: creditMessages,
    deliveries: deliveriesMessages,
    errors: errorsMessages,
    finance: financeMessages,
    health: healthMessages,
    imports: importsMessages,
    insurers: insurersMessages,
    inventory: inventoryMessages,
    labels: labelsMessages,
    medicines: medicinesMessages,
    messaging: messagingMessages,
    orders: ordersMessages,
    owings: owingsMessages,
    patients: patientsMessages,
    prescriptions: prescriptionsMessages,
    prices: pricesMessages,
    printing: printingMessages,
    pricing: pricingMessages,
    procurement: procurementMessages,
    products: productsMessages,
    quotas: quotasMessages,
    recalls: recallsMessages,
    refunds: refundsMessages,
    register: registerMessages,
    repeats: repeatsMessages,
    reports: reportsMessages,
    sales: salesMessages,
    shifts: shiftsMessages,
    shop: shopMessages,
    stock: stockMessages,
    summary: summaryMessages,
    suppliers: suppliersMessages,
    terms: termsMessages,
    validation: validationMessages,
  },
  {
    account,
    admin,
    analytics,
    auth,
    balances,
    books,
    checks,
    common,
    credit,
    deliveries,
    dispensing,
    finance,
    followUp,
    health,
    imports,
    insurers,
    inventory,
    labels,
    medicines,
    messaging,
    orderQueue,
    orders,
    overview,
    owings,
    patients,
    pos,
    prices,
    printing,
    procurement,
    products,
    programs,
    recalls,
    refunds,
    register,
    repeats,
    reports,
    review,
    sharing,
    shifts,
    shop,
    suppliers,
    today,
    workspaces,
  },
];
