import { z } from 'zod';
import { Invite, Membership } from '../../../db/models/index.js';
import { fieldsOf } from '../../../http/replies.js';

export const membershipReply = z
  .object(fieldsOf(Membership, 'id profileId tenantId branchId role staffName active createdAt'))
  .meta({ id: 'Membership' });

export const staffMemberReply = membershipReply
  .extend({
    deactivated: z.boolean(),
    branchName: z.string().nullable(),
    email: z.string().nullable(),
    hasPin: z.boolean(),
  })
  .meta({ id: 'StaffMember' });

export const inviteReply = z
  .object({
    ...fieldsOf(Invite, 'id tenantId branchId role email expiresAt mailRefused'),
    expired: z.boolean(),
    tenantName: z.string(),
    branchName: z.string().nullable(),
    inviterName: z.string(),
  })
  .meta({ id: 'Invite' });
