// Written out here, apart from the role table, so that a wrong edit to that table fails a test.
export const COUNTER_STAFF = ['pharmacist', 'cashier', 'admin'];
export const STOCK_KEEPERS = ['inventory', 'procurement', 'admin'];
export const STOCK_READERS = [...STOCK_KEEPERS, 'pharmacist'];
export const PROCUREMENT_READERS = [...STOCK_KEEPERS, 'finance'];
export const BOOKKEEPERS = ['finance', 'admin'];
export const CREDIT_READERS = [...COUNTER_STAFF, 'finance'];
export const ALL_STAFF = ['pharmacist', 'cashier', 'inventory', 'procurement', 'finance', 'admin'];
