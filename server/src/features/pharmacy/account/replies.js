import { z } from 'zod';
import { Membership, Profile } from '../../../db/models/index.js';
import { fieldsOf, id } from '../../../http/replies.js';
import { branchReply } from '../branches/replies.js';
import { tenantReply } from '../settings/replies.js';
import { inviteReply } from '../staff/replies.js';

const profile = z
  .object({
    ...fieldsOf(
      Profile,
      `id email fullName dob sex phone allergies language units glucoseUnit acrUnit timeZone
      homeBranchId healthConnectOn deletionRequestedAt createdAt`,
    ),
    hasPassword: z.boolean(),
    hasPin: z.boolean(),
  })
  .meta({ id: 'Profile' });

const ownMembership = z.object({
  ...fieldsOf(Membership, 'id profileId tenantId branchId role active'),
  tenant: tenantReply,
  hasRegister: z.boolean(),
  branches: z.array(branchReply),
});

export const accountReply = z
  .object({
    profile,
    memberships: z.array(ownMembership),
    invites: z.array(inviteReply),
    sessionId: id,
  })
  .meta({ id: 'Account' });

export const sessionReply = z
  .object({
    token: z.string(),
    profileId: id,
    deviceKey: z.string(),
    account: accountReply.optional(),
  })
  .meta({ id: 'Session' });
