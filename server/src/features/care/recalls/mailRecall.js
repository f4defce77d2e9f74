import { Notice } from '../../../db/models/index.js';
import { enqueue } from '../../../jobs/queue.js';
import { sendMail } from '../../../mail.js';
import { translatorFor } from '../../../translate.js';
import { describeNotice, noticeDetails } from '../notices/readNotices.js';

const MAILS_PER_JOB = 10;

const UNMAILED = { mailedAt: null, mailRefused: false, outdated: false };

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

/** Queues people's mails about a recall in short jobs. Its later ones give way to the first of another recall. */
export const queueRecallMail = async (recallId, profileIds) => {
  const notices = await Notice.findAll({
    attributes: ['id'],
    where: { ...UNMAILED, recallId, profileId: profileIds },
    raw: true,
  });
  for (let priority = 0; notices.length > 0; priority -= 1) {
    const noticeIds = notices.splice(0, MAILS_PER_JOB).map(({ id }) => id);
    await enqueue('mail-recall', { recallId, noticeIds }, { priority });
  }
};

/**
 * Emails those of a recall's notices, or of its `noticeIds`, that have not gone yet.
 * One address that fails holds up nobody else, and is tried again unless it was refused.
 */
export const mailRecall = async ({ recallId, noticeIds }) => {
  const waiting = await Notice.findAll({
    where: { ...UNMAILED, recallId, ...(noticeIds && { id: noticeIds }) },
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
