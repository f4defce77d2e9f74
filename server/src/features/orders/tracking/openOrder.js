import { roleCan } from '@ambervial/domain/roles';
import { listNewAlerts } from '../handover/newAlerts.js';
import { readPickList } from '../packing/pickList.js';
import { readOrder } from './readOrder.js';

const WITH_LOTS = ['partially_available', 'ready', 'out_for_delivery'];

const newAlertsOf = async (staff, { id, status }) =>
  status === 'ready' && roleCan(staff?.role, 'write', 'patients')
    ? (await listNewAlerts(staff, id)).items
    : undefined;

/**
 * An order and, for staff, the `pickList` of one that holds lots. That is read first, since it may change the order.
 * Its `newAlerts` go on record as a look, so they come only `withAlerts`.
 */
export const openOrder = async ({ person, staff }, { id, status }, { withAlerts }) => {
  const pickList = staff && WITH_LOTS.includes(status) ? await readPickList(staff, id) : undefined;
  const order = await readOrder({ person, staff }, id);
  return {
    ...order,
    pickList,
    newAlerts: withAlerts ? await newAlertsOf(staff, order) : undefined,
  };
};
