import { withChanges } from '@ambervial/domain/medicines/doseLogs';
import { newId } from '../utils/newId';
import { changeOfflineCopy } from './offlineCache';

// Dose logs always travel through the offline queue. These make its entries and read them back.

const KIND = 'doseLog';

const entry = request => ({
  kind: KIND,
  tags: ['medicine'],
  request: { url: '/dose-logs', ...request },
});

/** `dose` is `{medicineId, scheduledAt, planned}`, with its dosage if that was on show. */
export const logEntry = (dose, status) =>
  entry({
    method: 'POST',
    body: { id: newId(), ...dose, status, loggedAt: new Date().toISOString() },
  });

/** `dose` is `{medicineId, scheduledAt, entryIds}`. */
export const undoEntry = dose => entry({ method: 'DELETE', params: dose });

/** Medicines as they stand once the logs and undos among a queue's `items` have arrived. */
export const withQueued = (medicines, items) => {
  const changes = items
    .filter(item => item.kind === KIND && !item.refusal)
    .map(({ request, sent }) => ({ ...(request.body ?? request.params), waiting: !sent }));
  return medicines.map(medicine => withChanges(medicine, changes, Date.now()));
};

/** A dose that leaves the queue goes into the offline copy, or a start without a network would ask for it again. */
export const keepSentDose = (account, item) =>
  item.kind === KIND &&
  changeOfflineCopy(account, 'medicines', list => ({
    ...list,
    items: withQueued(list.items, [{ ...item, sent: true }]),
  }));
