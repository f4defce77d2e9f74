import { productLabel } from '@ambervial/domain/products/productLabel';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { logEntry, undoEntry } from '../../../api/doseLogs';
import { useFormat } from '../../../hooks/useFormat';
import { queueRequest } from '../../../redux/queueActions';
import { toast } from '../../../utils/toast';

/**
 * Gives a function from a dose, or several due together, to the buttons `{take, skip, undo}`.
 * A missed dose's only record what happened.
 */
export const useDoseActions = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const dispatch = useDispatch();

  return (...doses) => {
    const queue = async (outcome, entryFor, action) => {
      const entries = doses.map(({ medicine, scheduledAt }) => ({
        ...entryFor({ medicineId: medicine.id, scheduledAt }, outcome),
        label: `${productLabel(medicine)}, ${format.dateTime(scheduledAt)}`,
      }));
      await dispatch(queueRequest(...entries));
      const name = productLabel(doses[0].medicine);
      toast(t(`medicines.logged.${outcome}`, { name, count: doses.length }), { action });
    };

    const isMissed = doses[0].status === 'missed';
    const undo = { label: t('common.undo'), onPress: () => queue('undone', undoEntry) };

    return {
      take: {
        label: t(isMissed ? 'medicines.tookIt' : 'medicines.take'),
        onPress: () => queue('taken', logEntry, undo),
      },
      skip: {
        label: t(isMissed ? 'medicines.skippedIt' : 'medicines.skip'),
        onPress: () => queue('skipped', logEntry, undo),
      },
      undo,
    };
  };
};
