import { INVITE_DAYS } from '@ambervial/domain/admin/rules';
import { DAY_MS } from '@ambervial/domain/time';
import { Invite } from '../../../server/src/db/models/index.js';
import { audit } from '../../../server/src/features/identity/audit/audit.js';
import { updateBranch } from '../../../server/src/features/pharmacy/branches/branches.js';

const INVITES = [
  { email: 'owen.price@ambervial.test', role: 'cashier', daysLeft: -2 },
  { email: 'leila.farouk@ambervial.test', role: 'pharmacist', daysLeft: INVITE_DAYS },
];

export default async ({ harbour, staff: { admin } }) => {
  const [, hillside] = harbour.branches;
  await updateBranch(admin, hillside.id, { hours: 'Mon–Fri 09:00–18:00' });

  for (const { daysLeft, ...grant } of INVITES) {
    const invite = await Invite.create({
      ...grant,
      tenantId: admin.tenantId,
      branchId: hillside.id,
      inviterId: admin.id,
      expiresAt: Date.now() + daysLeft * DAY_MS,
    });
    await audit(admin, 'invite.sent', invite, grant);
  }
};
