// Each section opens on the screen of the same name. `modules` are those in the role table that show it.

export const PERSONAL_SECTIONS = [
  { name: 'Today', icon: 'today' },
  { name: 'Health', icon: 'favorite' },
  { name: 'Medicines', icon: 'medication' },
  { name: 'Pharmacy', icon: 'local-pharmacy' },
  { name: 'Account', icon: 'person' },
];

export const STAFF_SECTIONS = [
  { name: 'Pos', icon: 'point-of-sale', modules: ['pos'] },
  { name: 'Review', icon: 'fact-check', modules: ['review'] },
  { name: 'OrderQueue', icon: 'shopping-bag', modules: ['orders'] },
  { name: 'Inventory', icon: 'inventory', modules: ['inventory'] },
  { name: 'Procurement', icon: 'local-shipping', modules: ['procurement'] },
  { name: 'Suppliers', icon: 'storefront', modules: ['procurement'] },
  { name: 'Finance', icon: 'account-balance-wallet', modules: ['finance'] },
  { name: 'Reports', icon: 'description', modules: ['salesReports', 'stockReports'] },
  { name: 'Messaging', icon: 'chat', modules: ['staffThreads'] },
  { name: 'Analytics', icon: 'insights', modules: ['analytics'] },
  { name: 'Admin', icon: 'settings', modules: ['admin'] },
  { name: 'Account', icon: 'person' },
];
