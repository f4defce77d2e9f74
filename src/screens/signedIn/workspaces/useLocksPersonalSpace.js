import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useWorkspace } from '../../../hooks/useWorkspace';
import { personalSpaceCovered } from '../../../redux/slices/idleLockSlice';
import { usedForWork } from '../../../redux/slices/tabletSlice';

/** True for staff on a work tablet. It then holds until they sign out, so a role that ends lifts no lock. */
export const useLocksPersonalSpace = () => {
  const dispatch = useDispatch();
  const { membership, memberships } = useWorkspace();
  const isWorkTablet = useSelector(state => state.tablet.isForWork);
  const isCovered = useSelector(state => state.idleLock.coversPersonalSpace);
  const isStaffOnWorkTablet = Boolean(membership) || (isWorkTablet && memberships.length > 0);

  useEffect(() => {
    if (isStaffOnWorkTablet) {
      dispatch(usedForWork());
      dispatch(personalSpaceCovered());
    }
  }, [dispatch, isStaffOnWorkTablet]);
  return isStaffOnWorkTablet || isCovered;
};
