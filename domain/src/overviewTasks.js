import { roleCan } from './roles.js';

export const INVOICE_NOTICE_DAYS = 7;

/** What can need a pharmacy's attention, the most pressing first, and the access that shows it. */
const ACCESS_OF_TASK = {
  recallCalls: ['read', 'patients'],
  unpacks: ['read', 'orders'],
  reviews: ['read', 'review'],
  repacks: ['read', 'orders'],
  paybacks: ['read', 'orders'],
  orders: ['read', 'orders'],
  shortDays: ['read', 'finance'],
  unclosedDays: ['read', 'finance'],
  owings: ['read', 'patients'],
  followUps: ['read', 'followUp'],
  invoices: ['read', 'finance'],
  transfers: ['write', 'inventory'],
  lowStock: ['read', 'inventory'],
  deliveries: ['write', 'procurement'],
  expiring: ['read', 'inventory'],
};

export const TASK_KINDS = Object.keys(ACCESS_OF_TASK);

export const taskKindsOf = role =>
  TASK_KINDS.filter(kind => roleCan(role, ...ACCESS_OF_TASK[kind]));

export const seesFigures = role => roleCan(role, 'read', 'analytics');
