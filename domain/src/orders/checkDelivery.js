import { Refusal } from '../errors.js';
import { distanceM } from '../geofence.js';

/** Refuses a delivery that the branch does not make. Until it `isBeingSent`, it may lack its point and address. */
export const checkDelivery = (branch, order, { isBeingSent }) => {
  const { fulfilment, deliveryLat: lat, deliveryLng: lng } = order;
  if (fulfilment !== 'delivery') {
    return;
  }
  if (!branch.deliveryEnabled || branch.lat === null) {
    throw new Refusal('orders.refusal.noDelivery', {}, { field: 'fulfilment' });
  }
  const hasPoint = [lat, lng].every(Number.isFinite);
  if (isBeingSent && !hasPoint) {
    throw new Refusal('orders.refusal.pointNeeded');
  }
  if (hasPoint && distanceM(branch, { lat, lng }) > branch.deliveryRadiusM) {
    throw new Refusal('orders.refusal.tooFar', { km: branch.deliveryRadiusM / 1000 });
  }
  if (isBeingSent && !order.deliveryNote) {
    throw new Refusal('orders.refusal.addressNeeded', {}, { field: 'deliveryNote' });
  }
};
