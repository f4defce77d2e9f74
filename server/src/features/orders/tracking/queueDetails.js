import { needsRepack } from '@ambervial/domain/orders/heldLots';
import { isDispensing } from '@ambervial/domain/orders/orderSteps';
import { roleCan } from '@ambervial/domain/roles';
import { unreadByBranch } from '@ambervial/domain/unreadMessages';

/** Whom staff deal with: the person who sent the order, or a dispensing's patient. */
export const customerOf = order => (isDispensing(order) ? order.patient : order.profile);

/** What staff are told of an order that has its `profile`, `patient`, `thread` and `heldLots`, in a list or alone. */
export const queueDetails = (staff, order) => ({
  customerName: customerOf(order)?.fullName ?? null,
  patientName: order.patient?.fullName ?? null,
  needsRepack: order.status === 'ready' && needsRepack(order.heldLots),
  needsUnpack: order.status === 'cancelled' && order.heldLots.length > 0,
  ...(roleCan(staff.role, 'write', 'customerThreads') && { unread: unreadByBranch(order.thread) }),
});
