import { EXPENSE_CATEGORIES } from '../finance/till.js';

// Goods count against the profit as they are sold or lost, so paying for them must not count as well.
export const ACCOUNT_OF_CATEGORY = Object.fromEntries(
  EXPENSE_CATEGORIES.map(category => [
    category,
    category === 'stock' ? 'stock_brought_in' : `expense_${category}`,
  ]),
);

export const ACCOUNT_OF_METHOD = {
  cash: 'cash',
  mobile_money: 'mobile_money',
  card: 'card',
  bank: 'bank',
  insurance: 'insurance_references',
  account: 'customers',
};

export const ACCOUNT_OF_PARTY = {
  supplier: 'suppliers',
  patient: 'customers',
  insurer: 'insurers',
};

export const ACCOUNT_GROUPS = {
  money: ['cash', 'cash_moved', 'mobile_money', 'card', 'bank'],
  owed: ['customers', 'insurers', 'insurance_references', 'suppliers', 'between_branches'],
  stock: ['stock', 'with_couriers', 'stock_brought_in'],
  tax: ['tax_on_sales', 'tax_on_purchases'],
  trading: [
    'sales',
    'cost_of_goods',
    'stock_written_off',
    'debts_written_off',
    'rounding',
    'cash_differences',
  ],
  expenses: Object.values(ACCOUNT_OF_CATEGORY).filter(account => account.startsWith('expense_')),
};

export const ACCOUNTS = Object.values(ACCOUNT_GROUPS).flat();

export const PROFIT_ACCOUNTS = [...ACCOUNT_GROUPS.trading, ...ACCOUNT_GROUPS.expenses];

/** The kinds of journal entry, in the order that a day lists them. */
export const ENTRY_KINDS = [
  'sales',
  'couriers',
  'invoice',
  'invoice_corrected',
  'credit_note',
  'goods_returned',
  'stock_in',
  'stock_loss',
  'cost_correction',
  'transfer',
  'payment',
  'payment_cancelled',
  'write_off',
  'rebill',
  'expense',
  'expense_removed',
  'cash_move',
  'cash_count',
];
