import { referenceOfClaim } from '@ambervial/domain/insurance/claims';
import { publish } from '../../../realtime/publish.js';
import { audit } from '../../identity/audit/audit.js';

export const auditClaim = (staff, action, { id, branchIds, insurer, number }, details) =>
  audit(
    staff,
    action,
    { id, branchId: branchIds.length === 1 ? branchIds[0] : null },
    { ...details, name: insurer.name, reference: referenceOfClaim({ number }) },
  );

export const recordClaimChange = async (staff, ...entry) => {
  await auditClaim(staff, ...entry);
  await publish({ type: 'insurer.updated' }, { tenantId: staff.tenantId, modules: ['finance'] });
};
