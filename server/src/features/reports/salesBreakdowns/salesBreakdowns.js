import { splitTakings } from '@ambervial/domain/finance/takings';
import { SALE_METHODS, toMoney } from '@ambervial/domain/money';
import Big from 'big.js';
import { periodScope } from '../../finance/periods/periodScope.js';
import { sumDailySales, sumPeriodFlows } from '../../finance/takings/queries.js';
import { receiptColumns, reportColumns } from '../tables/reportColumns.js';
import { LINES, PAYMENTS, sumByCashier } from './queries.js';
import { receiptPartsReader } from './receiptParts.js';

const TAKINGS = ['discount', 'total', 'tax', 'revenue', 'cost', 'margin'];

const takingsOf = (sums, { currency }) =>
  Object.assign(splitTakings(sums, currency), { discount: toMoney(sums.discount, currency) });

const receiptTotalsOf = (sums, scope) => ({
  ...sums,
  ...takingsOf(sums, scope),
  refunded: toMoney(sums.refunded, scope.currency),
});

// Without cost corrections, which belong to no line and no cashier.
const sumReceipts = async scope => receiptTotalsOf(await sumDailySales(scope), scope);

const sumMethods = async scope => {
  const flows = await sumPeriodFlows(scope);
  return SALE_METHODS.flatMap(method => flows.filter(flow => flow.method === method))
    .filter(({ taken, refunded }) => Number(taken) || Number(refunded))
    .map(({ method, taken, refunded }) => ({
      method,
      amount: toMoney(Big(taken).minus(refunded), scope.currency),
    }));
};

export const salesByLine = async (staff, query, t) => {
  const scope = periodScope(staff, query);
  const { words, figures } = reportColumns(t);

  return {
    fileName: t('reports.file.sales-by-line', { from: scope.from, to: scope.to }),
    readTotals: () => sumReceipts(scope),
    readPage: await receiptPartsReader(staff, scope, {
      parts: LINES,
      figuresOf: line => takingsOf(line, scope),
    }),
    columns: [
      ...receiptColumns(t),
      words('product', line => line.name),
      ...figures('qty', 'looseQty', 'taxRate', ...TAKINGS),
    ],
  };
};

export const salesByPayment = async (staff, query, t) => {
  const scope = periodScope(staff, query);
  const { words, figures } = reportColumns(t);
  const methods = t('terms.method', { returnObjects: true });

  return {
    fileName: t('reports.file.sales-by-payment', { from: scope.from, to: scope.to }),
    readTotals: async () => ({ methods: await sumMethods(scope) }),
    readPage: await receiptPartsReader(staff, scope, {
      parts: PAYMENTS,
      figuresOf: payment => ({ amount: toMoney(payment.amount, scope.currency) }),
    }),
    columns: [
      ...receiptColumns(t),
      words('methods', payment => methods[payment.method]),
      words('reference'),
      ...figures('amount'),
    ],
  };
};

export const salesByCashier = (staff, query, t) => {
  const scope = periodScope(staff, query);
  const { words, figures } = reportColumns(t);

  return {
    fileName: t('reports.file.sales-by-cashier', { from: scope.from, to: scope.to }),
    readTotals: () => sumReceipts(scope),
    readPage: async () => ({
      items: (await sumByCashier(scope)).map(sums => receiptTotalsOf(sums, scope)),
      nextCursor: null,
    }),
    columns: [words('cashierName'), ...figures('saleCount', 'refunded', ...TAKINGS)],
  };
};
