import { INVITE_CODE_LENGTH, INVITE_DAYS } from '@ambervial/domain/admin/rules';
import { Invite, Profile } from '../../../db/models/index.js';
import { sendMail } from '../../../mail.js';
import { translatorFor } from '../../../translate.js';
import { hashToken } from '../../identity/caller/hashToken.js';
import { randomLetters } from '../../identity/signIn/randomLetters.js';
import { refreshStaffLists } from './admins.js';
import { readInvite } from './readInvites.js';

/** Mails a new code, in the invitee's language if they have an account and else in the inviter's. */
export const mailInvite = async ({ inviteId, language: inviterLanguage }) => {
  const invite = await readInvite(inviteId);
  if (!invite) {
    return;
  }
  const code = randomLetters(INVITE_CODE_LENGTH);
  await Invite.update({ codeHash: hashToken(code) }, { where: { id: inviteId } });

  const language =
    (await Profile.findOne({ where: { email: invite.email } }))?.language ?? inviterLanguage;
  const { isRefused } = await sendMail({
    to: invite.email,
    language,
    template: 'admin.inviteMail',
    values: {
      ...invite,
      role: translatorFor(language)(`terms.role.${invite.role}`),
      code,
      days: INVITE_DAYS,
    },
  });
  if (isRefused) {
    await Invite.update({ mailRefused: true }, { where: { id: inviteId } });
    await refreshStaffLists(invite.tenantId);
  }
};
