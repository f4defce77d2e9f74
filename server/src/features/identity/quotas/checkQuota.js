import { Refusal } from '@ambervial/domain/errors';
import { inLastDays } from '../../../db/inLastDays.js';
import { AuditLog, Membership } from '../../../db/models/index.js';
import { lockQuota } from './queries.js';

/**
 * Refuses a write that took an account past a limit on stored rows. Call it last in the write's transaction:
 * `count` then sees the new row and all that were checked before it, and no other lock is taken under this one.
 */
export const checkQuota = async (profileId, { message, limit, count, field }) => {
  await lockQuota(message, profileId);
  if ((await count()) > limit) {
    throw new Refusal(message, { limit }, { field });
  }
};

/** How often a person did something in the last `days`, in any role at any pharmacy. */
export const countAudited = async (profileId, action, days) => {
  const roles = await Membership.findAll({ attributes: ['id'], where: { profileId } });
  return AuditLog.count({
    where: { actorId: roles.map(({ id }) => id), action, at: inLastDays(days) },
  });
};
