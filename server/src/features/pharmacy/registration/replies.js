import { id } from '../../../http/replies.js';
import { tenantReply } from '../settings/replies.js';

export const newTenantReply = tenantReply.omit({ publicName: true }).extend({ membershipId: id });
