import { ROLES, rolesThatCan } from '@ambervial/domain/roles';

/** Who may call a route: anyone at all, a person acting for themselves, or staff in one of `roles`. */
export class AccessRule {
  constructor({ isPublic = false, personal = false, roles = [] }) {
    Object.assign(this, { isPublic, personal, roles });
  }
}

export const anyone = new AccessRule({ isPublic: true });

export const signedIn = new AccessRule({ personal: true });

export const anyStaff = new AccessRule({ roles: ROLES });

export const canRead = (...modules) => new AccessRule({ roles: rolesThatCan('read', ...modules) });

export const canWrite = (...modules) =>
  new AccessRule({ roles: rolesThatCan('write', ...modules) });

/** For a route that both sides use: a call that names a membership is held to the staff rule. */
export const customerOr = ({ roles }) => new AccessRule({ personal: true, roles });
