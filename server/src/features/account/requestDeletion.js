import { inTransaction } from '../../db/connection.js';
import { Profile } from '../../db/models/Profile.js';
import { endAllSessions } from '../auth/sessions.js';
import { cancelOpenOrders } from '../orders/cancelOpenOrders.js';
import { leavePharmacies } from '../staff/leavePharmacies.js';
import { confirmPassword } from './credentials.js';

/** Shuts the account at once, and marks it for `eraseAccounts`. */
export const requestDeletion = async (person, { password }) => {
  await confirmPassword(person, password);

  return inTransaction(async () => {
    const mark = { deletionRequestedAt: new Date() };
    await leavePharmacies(person.id);
    await cancelOpenOrders({ profileId: person.id });
    await Profile.update(mark, { where: { id: person.id } });
    await endAllSessions(person.id);
    return mark;
  });
};
