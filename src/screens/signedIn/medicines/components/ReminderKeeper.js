import { useCallback, useDeferredValue, useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useDevice } from '../../../../hooks/useDevice';
import { useOnForeground } from '../../../../hooks/useOnForeground';
import { useOpenOrders } from '../../../../hooks/useOpenOrders';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import i18n from '../../../../i18n';
import { sendQueue } from '../../../../redux/queueActions';
import { onReminderTaken } from '../../../../reminders/answerReminder';
import { changeReminders } from '../../../../reminders/keepReminders';
import { toast } from '../../../../utils/toast';
import { useMedicines } from '../useMedicines';

const reportFailure = () => toast(i18n.t('medicines.reminder.failed'), { isError: true });

/** Keeps reminders in step in every workspace. As a component of its own, it redraws nothing else when they change. */
const ReminderKeeper = () => {
  const dispatch = useDispatch();
  const device = useDevice();
  const { id, language } = useWorkspace().profile;
  const { medicines, query } = useMedicines();
  const { orderedProductIds } = useOpenOrders({
    skip: !medicines.some(medicine => medicine.productId),
  });
  const showsNames = useSelector(state => state.reminders.showsNames);
  const { refetch } = query;
  const isKnown = Boolean(query.data);

  const sync = useCallback(() => {
    if (isKnown) {
      const onOrder = medicines
        .filter(medicine => orderedProductIds.includes(medicine.productId))
        .map(medicine => medicine.id);
      changeReminders(device, id, () => ({
        medicines,
        onOrder,
        language,
        showsNames,
        knownAt: Date.now(),
      })).catch(reportFailure);
    }
  }, [device, id, language, showsNames, medicines, orderedProductIds, isKnown]);

  // The stored copy passes for fresh at start, and may be days old.
  useEffect(() => {
    refetch();
  }, [refetch]);
  // Planning takes a few frames, and a logged dose should show first.
  const deferredSync = useDeferredValue(sync);
  useEffect(deferredSync, [deferredSync]);
  useOnForeground(sync);
  useEffect(() => onReminderTaken(() => dispatch(sendQueue())), [dispatch]);
  return null;
};

export default ReminderKeeper;
