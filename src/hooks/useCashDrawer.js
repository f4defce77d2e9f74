import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import useLatestCallback from 'use-latest-callback';
import { useRecordDrawerOpeningMutation } from '../api/shifts';
import { toast } from '../utils/toast';
import { useNewId } from './useNewId';
import { usePrinter } from './usePrinter';
import { useToday } from './useToday';
import { useWorkspace } from './useWorkspace';

/** For a form that moves money. Its function opens the drawer, once, if the move is of this branch's cash and of today. */
export const useCashDrawer = () => {
  const id = useNewId();
  const today = useToday();
  const { branch } = useWorkspace();
  const { followPayment } = usePrinter('receipt');

  return ({ method = 'cash', fromDrawer = true, date = today, branchId = branch.id } = {}) => {
    if (fromDrawer && date === today && branchId === branch.id) {
      followPayment({ id, payments: [{ method }] });
    }
  };
};

/**
 * Opens this branch's drawer as a form appears that asks how much is in it. The form may then be cancelled and leave
 * no trace, so the opening goes on record first.
 */
export const useDrawerToCount = ({ branchId, shiftId }) => {
  const { t } = useTranslation();
  const id = useNewId();
  const { branch } = useWorkspace();
  const { printer } = usePrinter('receipt');
  const [record] = useRecordDrawerOpeningMutation();
  const openDrawer = useCashDrawer();

  const recordAndOpen = useLatestCallback(async isWanted => {
    if (!printer?.opensDrawer || branchId !== branch.id) {
      return;
    }
    const { error } = await record({ id, branchId, shiftId });
    if (!isWanted()) {
      return;
    }
    if (error) {
      toast(t('shifts.openings.failed', { cause: error.message }), {
        isError: true,
        action: { label: t('common.retry'), onPress: () => recordAndOpen(isWanted) },
      });
    } else {
      openDrawer();
    }
  });

  useEffect(() => {
    let isShown = true;
    recordAndOpen(() => isShown);
    return () => {
      isShown = false;
    };
  }, [recordAndOpen]);
};
