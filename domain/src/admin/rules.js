import { MINUTE_MS } from '../time.js';

export const INVITE_DAYS = 7;
export const INVITES_PER_DAY = 100;
export const INVITE_CODE_LENGTH = 8;

export const BRANCH_DEFAULTS = { radiusM: 150, deliveryRadiusM: 5000, participating: true };

const DEFAULT_IDLE_MINUTES = 10;

/** Only an admin of all branches changes what holds for the whole pharmacy, so one must always remain. */
export const runsWholePharmacy = ({ role, branchId }) => role === 'admin' && !branchId;

/** The switcher leads to every role that a person holds, so the strictest of their pharmacies decides. */
export const idleMinutesFor = memberships =>
  memberships.length > 0
    ? Math.min(...memberships.map(({ tenant }) => tenant.idleLockMinutes))
    : DEFAULT_IDLE_MINUTES;

/** A clock that was set back counts like time that has passed. */
export const hasIdled = ({ activeAt, now, minutes }) =>
  Math.abs(now - activeAt) >= minutes * MINUTE_MS;
