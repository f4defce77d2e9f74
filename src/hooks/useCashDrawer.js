import { useEffect } from 'react';
import useLatestCallback from 'use-latest-callback';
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

/** Opens the drawer as a form appears that asks how much is in it. */
export const useDrawerToCount = () => {
  const openDrawer = useLatestCallback(useCashDrawer());
  useEffect(() => openDrawer(), [openDrawer]);
};
