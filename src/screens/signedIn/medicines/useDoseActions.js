import { dosageOf } from '@ambervial/domain/medicines/dosage';
import { productLabel } from '@ambervial/domain/products/productLabel';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { logEntry, undoEntry } from '../../../api/doseLogs';
import { useFormat } from '../../../hooks/useFormat';
import { queueRequest } from '../../../redux/queueActions';
import { toast } from '../../../utils/toast';

const keyOf = ({ medicine, scheduledAt }) => ({ medicineId: medicine.id, scheduledAt });

const undoOf = dose => undoEntry({ ...keyOf(dose), entryIds: dose.entries?.map(({ id }) => id) });

/**
 * Gives a function from a dose, or several due together, to the buttons `{take, skip, undo}`.
 * Once a dose's time is over, they only record what happened.
 */
export const useDoseActions = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const dispatch = useDispatch();

  const queue = async (doses, items, outcome, action) => {
    const labelled = doses.map((dose, index) => ({
      ...items[index],
      label: `${productLabel(dose)}, ${format.dateTime(dose.scheduledAt)}`,
    }));
    await dispatch(queueRequest(...labelled));
    const name = productLabel(doses[0]);
    toast(t(`medicines.logged.${outcome}`, { name, count: doses.length }), { action });
  };

  const undoFor = doses => ({
    label: t('common.undo'),
    onPress: () => queue(doses, doses.map(undoOf), 'undone'),
  });

  const log = (doses, status) => {
    const items = doses.map(dose =>
      logEntry({ ...keyOf(dose), ...dosageOf(dose), planned: dose.planned }, status),
    );
    const logged = doses.map((dose, index) => ({ ...dose, entries: [items[index].request.body] }));
    return queue(doses, items, status, undoFor(logged));
  };

  return (...doses) => {
    const isOver = ['missed', 'unasked'].includes(doses[0].status);
    return {
      take: {
        label: t(isOver ? 'medicines.tookIt' : 'medicines.take'),
        onPress: () => log(doses, 'taken'),
      },
      skip: {
        label: t(isOver ? 'medicines.skippedIt' : 'medicines.skip'),
        onPress: () => log(doses, 'skipped'),
      },
      undo: undoFor(doses),
    };
  };
};
