import { needsRepack } from '@ambervial/domain/orders/heldLots';
import { roleCan } from '@ambervial/domain/roles';
import { unreadByBranch } from '@ambervial/domain/unreadMessages';

/** What staff are told of an order that has its `profile`, `thread` and `heldLots`, in a list or alone. */
export const queueDetails = (staff, { status, profile, thread, heldLots }) => ({
  customerName: profile?.fullName ?? null,
  needsRepack: status === 'ready' && needsRepack(heldLots),
  ...(roleCan(staff.role, 'write', 'customerThreads') && { unread: unreadByBranch(thread) }),
});
