import { dosageOf } from '@ambervial/domain/medicines/dosage';
import { isLogged } from '@ambervial/domain/medicines/doses';
import { productLabel } from '@ambervial/domain/products/productLabel';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { logEntry, undoEntry } from '../../../api/doseLogs';
import { useFormat } from '../../../hooks/useFormat';
import { queueRequest } from '../../../redux/queueActions';
import { toast } from '../../../utils/toast';

const keyOf = ({ medicine, scheduledAt }) => ({ medicineId: medicine.id, scheduledAt });

const undoOf = dose => undoEntry({ ...keyOf(dose), entryIds: dose.entries?.map(({ id }) => id) });

const logOf = (dose, { status, ...details }) =>
  logEntry({ ...keyOf(dose), ...dosageOf(dose), planned: dose.planned, ...details }, status);

/**
 * Gives a function from a dose, or several due together, to the buttons `{take, skip, undo}`.
 * Once a dose's time is over, they only record what happened. `logAs(details)` logs or corrects it as a DoseDialog says.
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

  const log = (doses, details) => {
    const items = doses.map(dose => logOf(dose, details));
    const logged = doses.map((dose, index) => ({ ...dose, entries: [items[index].request.body] }));
    return isLogged(doses[0])
      ? queue(doses, items, 'corrected')
      : queue(doses, items, details.status, undoFor(logged));
  };

  return (...doses) => {
    const isOver = ['missed', 'unasked'].includes(doses[0].status);
    return {
      take: {
        label: t(isOver ? 'medicines.tookIt' : 'medicines.take'),
        onPress: () => log(doses, { status: 'taken' }),
      },
      skip: {
        label: t(isOver ? 'medicines.skippedIt' : 'medicines.skip'),
        onPress: () => log(doses, { status: 'skipped' }),
      },
      undo: undoFor(doses),
      logAs: details => log(doses, details),
    };
  };
};
