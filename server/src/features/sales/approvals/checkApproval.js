import { branchOf } from '@ambervial/domain/branchReach';
import { mayApprove } from '@ambervial/domain/sales/approvals';
import { findPatient } from '../../patients/records/findPatient.js';
import { alertsOfCart } from '../../patients/safety/alertsOfCart.js';
import { checkMayOverride } from '../../patients/safety/overrideAlerts.js';
import { verifyApproval } from './approvers.js';

/** Refuses a PIN that is wrong, or that will not be enough for a patient's `cart`, before any money is taken. */
export const checkApproval = async (staff, { branchId, approval, cart }) => {
  const branch = branchOf(staff, branchId);
  const colleague = await verifyApproval(staff, branch, approval);
  if (cart && mayApprove(colleague.role, 'prescription')) {
    const patient = await findPatient(staff, cart.patientId);
    const lines = cart.productIds.map(productId => ({ productId }));
    if ((await alertsOfCart(staff, branch, patient, lines)).length > 0) {
      checkMayOverride(staff);
    }
  }
};
