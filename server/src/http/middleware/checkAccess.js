import { NotAllowed } from '@ambervial/domain/errors';

/** Holds the caller to a route's rule. It sets `request.person`, and `request.staff` if the call is made in a role. */
export const checkAccess = rule => (request, response, next) => {
  const { person, staff, namesMembership } = request.caller;
  const isPersonal = rule.personal && !(namesMembership && rule.roles.length > 0);
  if (!isPersonal && !rule.roles.includes(staff?.role)) {
    throw new NotAllowed();
  }
  request.person = person;
  request.staff = isPersonal ? undefined : staff;
  next();
};
