import { hasIdled, idleMinutesFor } from '@ambervial/domain/admin/rules';
import { useCallback, useEffect, useMemo } from 'react';
import { Keyboard } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useThrottledCallback } from 'use-debounce';
import LockCover from '../../../components/layout/LockCover';
import { IdleLockContext } from '../../../hooks/useIdleLock';
import { useNow } from '../../../hooks/useNow';
import { useWorkspace } from '../../../hooks/useWorkspace';
import { activityNoted, locked, unlocked } from '../../../redux/slices/idleLockSlice';
import LockScreen from './LockScreen';
import { useLocksPersonalSpace } from './useLocksPersonalSpace';

const TICK_MS = 2000;

/**
 * Locks its children once the tablet has been left alone. Where a member of staff's personal space does not lock,
 * its idle time still counts, so that it is no way round the lock.
 */
const IdleLock = ({ isPersonal, children }) => {
  const dispatch = useDispatch();
  const { memberships, sessionId } = useWorkspace();
  const lock = useSelector(state => state.idleLock);
  const now = useNow(TICK_MS);
  const covers = useLocksPersonalSpace() || !isPersonal;

  const minutes = covers || memberships.length > 0 ? idleMinutesFor(memberships) : Infinity;
  const isNewSession = lock.sessionId !== sessionId;
  const isLocked =
    !isNewSession && (lock.isLocked || hasIdled({ activeAt: lock.activeAt, now, minutes }));

  const unlock = useCallback(
    () => dispatch(unlocked({ sessionId, now: Date.now() })),
    [dispatch, sessionId],
  );
  const noteActivity = useThrottledCallback(
    () => dispatch(activityNoted({ now: Date.now(), minutes })),
    TICK_MS,
    { trailing: false },
  );

  useEffect(() => {
    if (isNewSession) {
      unlock();
    } else if (isLocked) {
      dispatch(locked());
      Keyboard.dismiss();
    }
  }, [dispatch, isLocked, isNewSession, unlock]);

  const shared = useMemo(
    () => ({
      noteActivity,
      isLocked: covers && isLocked,
      lockScreen: <LockScreen onUnlock={unlock} />,
    }),
    [covers, isLocked, noteActivity, unlock],
  );

  return (
    <IdleLockContext value={shared}>
      <LockCover>{children}</LockCover>
    </IdleLockContext>
  );
};

export default IdleLock;
