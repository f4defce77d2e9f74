import { skipToken } from '@reduxjs/toolkit/query';
import { itemsOf } from '../../../api/api';
import { usePrescriptionsInfiniteQuery } from '../../../api/prescriptions';

/** The items on the file of an order's patient, each with its `prescription`. */
export const useItemsOnFile = order =>
  itemsOf(usePrescriptionsInfiniteQuery(order.patientId ?? skipToken).currentData).flatMap(
    prescription => prescription.items.map(item => ({ ...item, prescription })),
  );

/** Whether an item was filed after the order came with a photo, and so from that photo. */
export const isFiledFrom = (order, { prescription }) =>
  order.prescriptions.length > 0 && prescription.createdAt > order.submittedAt;
