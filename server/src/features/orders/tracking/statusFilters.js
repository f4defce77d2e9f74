import { CLOSED_STATUSES, OPEN_STATUSES } from '@ambervial/domain/orders/orderSteps';
import { Op } from 'sequelize';

export const SENT = { submittedAt: { [Op.ne]: null } };

/** The conditions for a list's `status` and `open`. A cancelled draft is neither open nor closed. */
export const statusFilters = ({ status, open }) => [
  status ? { status } : {},
  open === undefined ? {} : { ...SENT, status: open ? OPEN_STATUSES : CLOSED_STATUSES },
];
