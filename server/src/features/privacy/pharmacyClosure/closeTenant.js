import { branchIdsOf } from '@ambervial/domain/branchReach';
import { Conflict } from '@ambervial/domain/errors';
import { inTransaction } from '../../../db/connection.js';
import { Invite, Membership, Order, Profile } from '../../../db/models/index.js';
import { audit } from '../../identity/audit/audit.js';
import { confirmPassword } from '../../identity/credentials/credentials.js';
import { cancelOpenOrders } from '../../orders/cancelling/cancelOpenOrders.js';
import { endConsents } from '../../patients/consents/consents.js';
import { lockWholePharmacy } from '../../pharmacy/settings/lockTenant.js';
import { publishPharmacyChange } from '../../pharmacy/settings/publishPharmacyChange.js';

/** Unlists the pharmacy for good and ends every role in it. Its records stay. */
export const closeTenant = async (person, staff, { password }) => {
  await confirmPassword(person, password);

  await inTransaction(async () => {
    const tenant = await lockWholePharmacy(staff);
    const { tenantId } = staff;
    const branchIds = branchIdsOf(staff);

    await cancelOpenOrders({ tenantId });
    if (await Order.findOne({ where: { branchId: branchIds, status: 'out_for_delivery' } })) {
      throw new Conflict('admin.deliveriesUnderWay');
    }
    await tenant.update({ closedAt: new Date() });
    await audit(staff, 'tenant.closed', tenant, { name: tenant.name });
    await publishPharmacyChange(tenantId);
    await Membership.update({ active: false }, { where: { tenantId } });
    await Invite.destroy({ where: { tenantId } });
    await Profile.update({ homeBranchId: null }, { where: { homeBranchId: branchIds } });
    await endConsents({ branchId: branchIds });
  });
};
