import { Notice } from '../../../db/models/index.js';
import { sendMail } from '../../../mail.js';
import { translatorFor } from '../../../translate.js';
import { describeNotice, noticeDetails } from '../notices/readNotices.js';

const mailNotice = async notice => {
  const { email, language } = notice.profile;
  const values = describeNotice(notice, translatorFor(language));
  const { pharmacyName, branchName, address, phone, hours } = values;
  const contact = [pharmacyName, branchName, address, phone, hours].filter(Boolean).join('\n');

  const { isRefused } = await sendMail({
    to: email,
    language,
    template: `recalls.mail.${notice.kind}`,
    values: { ...values, contact },
  });
  await notice.update(isRefused ? { mailRefused: true } : { mailedAt: new Date() });
};

/** Emails whoever has not had the notice yet. One address that fails holds up nobody else, and is tried again unless it was refused. */
export const mailRecall = async ({ recallId }) => {
  const waiting = await Notice.findAll({
    where: { recallId, mailedAt: null, mailRefused: false, outdated: false },
    include: [...noticeDetails, { association: 'profile', attributes: ['email', 'language'] }],
  });

  const failures = [];
  for (const notice of waiting) {
    await mailNotice(notice).catch(error => failures.push(error));
  }
  if (failures.length > 0) {
    throw failures[0];
  }
};
