import { rolesThatCan } from '@ambervial/domain/roles';
import { notifyServers } from './queries.js';

// An event with its audience must fit PostgreSQL's 8,000 bytes.
const PEOPLE_PER_EVENT = 150;

/**
 * Sends an event (ids and status only) to the people in `profileIds`, to the active `membershipIds`, and to
 * the staff who may read one of `modules`, at `branchId` or at every branch of `tenantId`.
 * PostgreSQL holds it back until the transaction commits.
 */
export const publish = async (
  event,
  { profileIds = [], membershipIds = [], branchId, tenantId, modules = [] },
) => {
  const audience = {
    profileIds,
    membershipIds,
    branchId,
    tenantId,
    roles: rolesThatCan('read', ...modules),
  };
  await notifyServers(JSON.stringify({ event, audience }));
};

export const publishToPeople = async (event, profileIds) => {
  const people = [...new Set(profileIds)];
  while (people.length > 0) {
    await publish(event, { profileIds: people.splice(0, PEOPLE_PER_EVENT) });
  }
};
