const sumOf = (parts, name) => parts.reduce((sum, part) => sum + part[name], 0);
const earliest = (parts, name) => parts.map(part => part[name]).sort()[0];
const firstDate = ({ parts }, format) => ({ date: format.longDay(earliest(parts, 'date')) });

/**
 * How each kind of task looks. `blanks` fill its hint, and `lead(part, can)` gives its button's
 * `[verb, section, params]` for the part that will open.
 */
export const TASKS = {
  recallCalls: {
    icon: 'phone-alert',
    tone: 'danger',
    blanks: ({ parts }) => ({
      lots: parts.map(({ productName, batchNo }) => `${productName} (${batchNo})`).join(', '),
    }),
    lead: ({ recallId }) => ['open', 'Inventory', { tab: 'recalls', recallId }],
  },
  unpacks: {
    icon: 'package-variant-remove',
    tone: 'danger',
    lead: () => ['open', 'OrderQueue'],
  },
  reviews: {
    icon: 'clipboard-check',
    tone: 'danger',
    blanks: ({ parts }, format) => ({ since: format.recentInSentence(earliest(parts, 'since')) }),
    lead: (_, can) => [can('write', 'review') ? 'review' : 'view', 'Review'],
  },
  repacks: {
    icon: 'package-variant-closed-remove',
    tone: 'danger',
    lead: () => ['open', 'OrderQueue', { tab: 'ready' }],
  },
  paybacks: {
    icon: 'cash-refund',
    tone: 'caution',
    lead: () => ['open', 'OrderQueue'],
  },
  orders: {
    icon: 'shopping',
    tone: 'brand',
    blanks: ({ count, parts }) => ({
      toPack: sumOf(parts, 'toPack'),
      ready: count - sumOf(parts, 'toPack'),
    }),
    lead: ({ toPack }) => ['open', 'OrderQueue', { tab: toPack > 0 ? 'new' : 'ready' }],
  },
  shortDays: {
    icon: 'cash-remove',
    tone: 'caution',
    blanks: firstDate,
    lead: () => ['view', 'Finance', { tab: 'closes' }],
  },
  unclosedDays: {
    icon: 'cash-clock',
    tone: 'caution',
    blanks: firstDate,
    lead: () => ['count', 'Finance', { tab: 'till' }],
  },
  owings: {
    icon: 'clock-check-outline',
    tone: 'good',
    lead: (_, can) => [can('write', 'patients') ? 'supply' : 'view', 'Patients', { tab: 'owings' }],
  },
  followUps: {
    icon: 'account-heart',
    tone: 'info',
    lead: () => ['view', 'Patients', { tab: 'followUp' }],
  },
  invoices: {
    icon: 'receipt-text-clock',
    tone: 'caution',
    lead: () => ['view', 'Suppliers', { tab: 'toPay' }],
  },
  transfers: {
    icon: 'swap-horizontal',
    tone: 'info',
    lead: () => ['receive', 'Inventory', { tab: 'transfers' }],
  },
  lowStock: {
    icon: 'archive-alert',
    tone: 'caution',
    isCapped: true,
    lead: () => ['order', 'Procurement', { tab: 'suggested' }],
  },
  outOfStock: {
    icon: 'archive-remove',
    tone: 'caution',
    isCapped: true,
    lead: () => ['view', 'Inventory', { tab: 'out' }],
  },
  runningLow: {
    icon: 'archive-alert',
    tone: 'caution',
    isCapped: true,
    lead: () => ['view', 'Inventory', { tab: 'low' }],
  },
  deliveries: {
    icon: 'truck-delivery',
    tone: 'info',
    lead: () => ['receive', 'Procurement', { tab: 'open' }],
  },
  expiring: {
    icon: 'calendar-alert',
    tone: 'caution',
    isCapped: true,
    lead: () => ['view', 'Inventory', { tab: 'expiring' }],
  },
};

const shareOf = (task, kind, countOf) => {
  const parts = task.parts
    .map(part => ({ ...part, count: countOf(part) }))
    .filter(part => part.count > 0)
    .sort((one, other) => other.count - one.count);
  return parts.length > 0 ? [{ kind, count: sumOf(parts, 'count'), parts }] : [];
};

/** Whoever cannot order is led to Inventory, where low and out of stock are two tabs, so each gets a row. */
export const rowsOf = (tasks, can) =>
  tasks.flatMap(task =>
    task.kind === 'lowStock' && !can('write', 'procurement')
      ? [
          ...shareOf(task, 'outOfStock', part => part.out),
          ...shareOf(task, 'runningLow', part => part.count - part.out),
        ]
      : task,
  );
