import { productLabel } from '@ambervial/domain/products/productLabel';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { logEntry, undoEntry } from '../../../api/doseLogs';
import { useFormat } from '../../../hooks/useFormat';
import { queueRequest } from '../../../redux/queueActions';
import { toast } from '../../../utils/toast';

/** Gives a function from a dose to its buttons, `{take, skip, undo}`. A missed dose's only record what happened. */
export const useDoseActions = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const dispatch = useDispatch();

  return ({ medicine, scheduledAt, status }) => {
    const dose = { medicineId: medicine.id, scheduledAt };
    const name = productLabel(medicine);
    const queue = entry =>
      dispatch(queueRequest({ ...entry, label: `${name}, ${format.dateTime(scheduledAt)}` }));
    const undo = {
      label: t('common.undo'),
      onPress: async () => {
        await queue(undoEntry(dose));
        toast(t('medicines.logged.undone', { name }));
      },
    };
    const logAs = outcome => async () => {
      await queue(logEntry(dose, outcome));
      toast(t(`medicines.logged.${outcome}`, { name }), { action: undo });
    };

    return {
      take: {
        label: t(status === 'missed' ? 'medicines.tookIt' : 'medicines.take'),
        onPress: logAs('taken'),
      },
      skip: {
        label: t(status === 'missed' ? 'medicines.skippedIt' : 'medicines.skip'),
        onPress: logAs('skipped'),
      },
      undo,
    };
  };
};
