import { ANSWER_ONLY } from '../api/api';
import { useOrderCountsQuery } from '../api/orders';
import { useUnreadMessagesQuery } from '../api/threads';
import { useWorkspace } from '../hooks/useWorkspace';
import { useOwingCounts } from '../screens/signedIn/owings/useOwingCounts';

/** How many things wait in each section, by its name. */
export const useSectionCounts = () => {
  const { branch, can, invites } = useWorkspace();
  const { data: unread = { customers: 0, staff: 0 } } = useUnreadMessagesQuery(
    undefined,
    ANSWER_ONLY,
  );
  const { data: orders } = useOrderCountsQuery(
    { branchId: branch?.id },
    { ...ANSWER_ONLY, skip: !can('read', 'orders') },
  );
  const owings = useOwingCounts();

  return {
    Pharmacy: unread.customers,
    Messaging: unread.customers + unread.staff,
    Patients: owings?.inStock,
    Review: orders?.review,
    OrderQueue: orders?.queue,
    Account: invites.length,
  };
};
