import { queryRows, sql } from '../../../db/query.js';
import { sendMail } from '../../../mail.js';
import { translatorFor } from '../../../translate.js';
import { describeNotice, noticeRows } from '../notices/readNotices.js';

const mailNotice = async ({ email, language, ...row }) => {
  const notice = describeNotice(row, translatorFor(language));
  const contact = [row.pharmacyName, row.branchName, row.address, row.phone, row.hours]
    .filter(Boolean)
    .join('\n');

  const { isRefused } = await sendMail({
    to: email,
    language,
    template: `recalls.mail.${row.kind}`,
    values: { ...notice, contact },
  });
  const outcome = isRefused ? sql`mail_refused = true` : sql`mailed_at = now()`;
  await queryRows(sql`UPDATE notices SET ${outcome} WHERE id = ${row.id}`);
};

/** Emails whoever has not had the notice yet. One address that fails holds up nobody else, and is tried again unless it was refused. */
export const mailRecall = async ({ recallId }) => {
  const waiting = await queryRows(sql`
    SELECT notice.*, email, language
    FROM (${noticeRows} WHERE n.recall_id = ${recallId} AND n.mailed_at IS NULL AND NOT n.mail_refused AND NOT n.outdated) notice
    JOIN profiles ON profiles.id = notice.profile_id`);

  const failures = [];
  for (const notice of waiting) {
    await mailNotice(notice).catch(error => failures.push(error));
  }
  if (failures.length > 0) {
    throw failures[0];
  }
};
