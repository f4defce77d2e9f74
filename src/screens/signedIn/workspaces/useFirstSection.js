import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { firstRunMoved } from '../../../redux/slices/workspaceSlice';

/** The tab that the personal space opens on, just this once, for a newcomer who came for it. */
export const useFirstSection = () => {
  const dispatch = useDispatch();
  const cameForMedicines = useSelector(state => state.workspace.firstRun === 'medicines');
  const [first] = useState(cameForMedicines ? 'Medicines' : undefined);

  useEffect(() => {
    if (cameForMedicines) {
      dispatch(firstRunMoved(null));
    }
  }, [dispatch, cameForMedicines]);
  return first;
};
