import { CLOSED_STATUSES, OPEN_STATUSES } from '@ambervial/domain/orders/orderSteps';

/** The statuses that a list's `status` and `open` both allow, if either is given. */
export const wantedStatuses = ({ status: chosen, open }) => {
  if (open === undefined) {
    return chosen;
  }
  return (open ? OPEN_STATUSES : CLOSED_STATUSES).filter(
    status => !chosen || chosen.includes(status),
  );
};
