import { newId } from '../utils/newId';

// Dose logs always travel through the offline queue. These make its entries and read them back.

const KIND = 'doseLog';

const entry = request => ({
  kind: KIND,
  tags: ['medicine'],
  request: { url: '/dose-logs', ...request },
});

/** `dose` is `{medicineId, scheduledAt}`. */
export const logEntry = (dose, status) =>
  entry({
    method: 'POST',
    body: { id: newId(), ...dose, status, loggedAt: new Date().toISOString() },
  });

export const undoEntry = dose => entry({ method: 'DELETE', params: dose });

/** The logs and undos among a queue's items, as `withChanges` takes them. */
export const queuedChanges = items =>
  items
    .filter(item => item.kind === KIND && !item.refusal)
    .map(({ request, sent }) => ({ ...(request.body ?? request.params), waiting: !sent }));
