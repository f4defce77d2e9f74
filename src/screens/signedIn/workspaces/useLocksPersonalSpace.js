import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useSession } from '../../../hooks/useSession';
import { useWorkspace } from '../../../hooks/useWorkspace';
import { personalSpaceCovered } from '../../../redux/slices/idleLockSlice';
import { usedForWork } from '../../../redux/slices/tabletSlice';

/**
 * True for staff on a work tablet, and for anyone while colleagues wait, since the lock is their way back in.
 * It then holds until the person signs out, so a role that ends or a colleague who leaves lifts no lock.
 */
export const useLocksPersonalSpace = () => {
  const dispatch = useDispatch();
  const { membership, memberships } = useWorkspace();
  const { colleagues } = useSession();
  const isWorkTablet = useSelector(state => state.tablet.isForWork);
  const isCovered = useSelector(state => state.idleLock.coversPersonalSpace);
  const isStaffOnWorkTablet = Boolean(membership) || (isWorkTablet && memberships.length > 0);
  const isShared = isStaffOnWorkTablet || colleagues.length > 0;

  useEffect(() => {
    if (isShared) {
      dispatch(usedForWork());
      dispatch(personalSpaceCovered());
    }
  }, [dispatch, isShared]);
  return isShared || isCovered;
};
