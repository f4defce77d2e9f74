import { ANSWER_ONLY } from '../../../api/api';
import { useOwingCountsQuery } from '../../../api/owings';
import { useWorkspace } from '../../../hooks/useWorkspace';

/** The branch's `open` owings, and those `inStock`. Undefined for whoever may not see them. */
export const useOwingCounts = () => {
  const { branch, can } = useWorkspace();
  return useOwingCountsQuery(
    { branchId: branch?.id },
    { ...ANSWER_ONLY, skip: !can('read', 'patients') },
  ).currentData;
};
