export const ROLES = ['pharmacist', 'cashier', 'inventory', 'procurement', 'finance', 'admin'];

const STOCK_ROLES = ['inventory', 'procurement'];

/** Who may use each module. Whoever may write may also read. */
const ACCESS = {
  pos: { write: ['pharmacist', 'cashier', 'admin'] },
  orders: { write: ['pharmacist', 'cashier', 'admin'] },
  patients: { write: ['pharmacist'], read: ['admin'] },
  followUp: { write: ['pharmacist'] },
  patientLookup: { write: ['pharmacist', 'cashier', 'admin'] },
  credit: { write: ['pharmacist', 'finance', 'admin'], read: ['cashier'] },
  register: { write: ['pharmacist'], read: ['admin'] },
  review: { write: ['pharmacist'], read: ['admin'] },
  inventory: { write: [...STOCK_ROLES, 'admin'], read: ['pharmacist'] },
  quarantine: { write: ['pharmacist', 'admin'] },
  prescriptionSetting: { write: ['pharmacist', 'admin'] },
  procurement: { write: [...STOCK_ROLES, 'admin'], read: ['finance'] },
  finance: { write: ['finance', 'admin'] },
  salesReports: { read: ['finance', 'admin'] },
  stockReports: { read: [...STOCK_ROLES, 'finance', 'admin'] },
  analytics: { read: ['finance', 'admin'] },
  customerThreads: { write: ['pharmacist', 'admin'] },
  staffThreads: { write: ROLES },
  admin: { write: ['admin'] },
};

/** The roles that may `action` ('read' or 'write') at least one of the modules. */
export const rolesThatCan = (action, ...modules) =>
  ROLES.filter(role =>
    modules.some(
      name => ACCESS[name].write?.includes(role) || ACCESS[name][action]?.includes(role),
    ),
  );

export const roleCan = (role, action, ...modules) =>
  rolesThatCan(action, ...modules).includes(role);
