import { useOrdersInfiniteQuery } from '../../../api/orders';
import { useWorkspace } from '../../../hooks/useWorkspace';

export const useReviewQueue = () => {
  const { branch } = useWorkspace();
  return useOrdersInfiniteQuery({ branchId: branch.id, status: 'in_review', oldestFirst: true });
};
