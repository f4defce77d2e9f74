// Each section opens on the screen of the same name. `modules` are those in the role table that show it.
// One that only some pharmacies need also asks `isShown(membership)`.

export const PERSONAL_SECTIONS = [
  { name: 'Today', icon: 'calendar-today' },
  { name: 'Health', icon: 'heart' },
  { name: 'Medicines', icon: 'medication' },
  { name: 'Pharmacy', icon: 'mortar-pestle-plus' },
  { name: 'Account', icon: 'account' },
];

const COUNTER = [
  { name: 'Overview', icon: 'view-dashboard' },
  { name: 'Pos', icon: 'cash-register', modules: ['pos'] },
  { name: 'Patients', icon: 'account-heart', modules: ['patients'] },
  { name: 'Review', icon: 'clipboard-check', modules: ['review'] },
  { name: 'OrderQueue', icon: 'shopping', modules: ['orders'] },
  { name: 'Messaging', icon: 'message-text', modules: ['staffThreads'] },
];

const STOCKROOM = [
  { name: 'Inventory', icon: 'archive', modules: ['inventory'] },
  {
    name: 'Register',
    icon: 'book-lock',
    modules: ['register'],
    isShown: ({ hasRegister }) => hasRegister,
  },
  { name: 'Procurement', icon: 'truck', modules: ['procurement'] },
  { name: 'Suppliers', icon: 'storefront', modules: ['procurement'] },
];

const OFFICE = [
  { name: 'Finance', icon: 'wallet', modules: ['finance'] },
  { name: 'Reports', icon: 'file-document', modules: ['salesReports', 'stockReports'] },
  { name: 'Analytics', icon: 'chart-timeline-variant', modules: ['analytics'] },
  { name: 'Admin', icon: 'cog', modules: ['admin'] },
];

export const STAFF_SECTIONS = [
  ...[COUNTER, STOCKROOM, OFFICE].flatMap((sections, group) =>
    sections.map(section => ({ ...section, group })),
  ),
  { name: 'Account', icon: 'account-circle' },
];
