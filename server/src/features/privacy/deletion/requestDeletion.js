import { inTransaction } from '../../../db/connection.js';
import { Profile } from '../../../db/models/index.js';
import { confirmPassword } from '../../identity/credentials/credentials.js';
import { endAllSessions } from '../../identity/signIn/sessions.js';
import { cancelOpenOrders } from '../../orders/cancelling/cancelOpenOrders.js';
import { endConsents } from '../../patients/consents/consents.js';
import { leavePharmacies } from '../../pharmacy/staff/leavePharmacies.js';

/** Shuts the account at once, and marks it for `eraseAccounts`. */
export const requestDeletion = async (person, { password }) => {
  await confirmPassword(person, password);

  return inTransaction(async () => {
    const mark = { deletionRequestedAt: new Date() };
    await leavePharmacies(person.id);
    await cancelOpenOrders({ profileId: person.id });
    await Profile.update(mark, { where: { id: person.id } });
    await endConsents({ profileId: person.id });
    await endAllSessions(person.id);
    return mark;
  });
};
