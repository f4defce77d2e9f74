import { newId } from '../utils/newId';

// Dose logs always travel through the offline queue. These make its entries and read them back.

const KIND = 'doseLog';

const entry = (request, label) => ({
  kind: KIND,
  label,
  tags: ['medicine'],
  request: { url: '/dose-logs', ...request },
});

/** `dose` is `{medicineId, scheduledAt}`. `label` names it should it be refused. */
export const logEntry = (dose, status, label) =>
  entry(
    { method: 'POST', body: { id: newId(), ...dose, status, loggedAt: new Date().toISOString() } },
    label,
  );

export const undoEntry = (dose, label) => entry({ method: 'DELETE', params: dose }, label);

/** The logs and undos among a queue's items, as `withChanges` takes them. */
export const queuedChanges = items =>
  items
    .filter(item => item.kind === KIND && !item.refusal)
    .map(({ request, sent }) => ({ ...(request.body ?? request.params), waiting: !sent }));
