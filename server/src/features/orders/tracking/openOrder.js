import { readPickList } from '../packing/pickList.js';
import { readOrder } from './readOrder.js';

const WITH_LOTS = ['partially_available', 'ready', 'out_for_delivery'];

/** An order and, for staff, the `pickList` of one that holds lots. That is read first, since it may change the order. */
export const openOrder = async ({ person, staff }, { id, status }) => {
  const pickList = staff && WITH_LOTS.includes(status) ? await readPickList(staff, id) : undefined;
  return { ...(await readOrder({ person, staff }, id)), pickList };
};
