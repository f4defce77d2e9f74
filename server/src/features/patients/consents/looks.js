import { MINUTE_MS } from '@ambervial/domain/time';
import { publishToPeople } from '../../../realtime/publish.js';
import { upsertLooks } from './queries.js';

/** Shows people that a pharmacist saw what they share. Screens ask often, so the looks within a minute are one. */
export const recordLooks = async (staff, consentIds, place) => {
  if (consentIds.length === 0) {
    return;
  }
  const at = new Date();
  const since = new Date(at - MINUTE_MS);
  const looks = await upsertLooks({ membershipId: staff.id, consentIds, place, since, at });
  await publishToPeople(
    { type: 'consent.updated' },
    looks.map(look => look.profileId),
  );
};
