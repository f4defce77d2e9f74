import { Consent } from '../../../db/models/index.js';
import { publish, publishToPeople } from '../../../realtime/publish.js';

const EVENT = { type: 'consent.updated' };

const publishConsents = async consents => {
  await publishToPeople(
    EVENT,
    consents.map(consent => consent.profileId),
  );
  for (const branchId of new Set(consents.map(consent => consent.branchId))) {
    await publish(EVENT, { branchId, modules: ['followUp'] });
  }
};

/** The caller holds the lock on the order or enrolment that the consent is for. */
export const giveConsent = async consent => {
  await publishConsents([await Consent.create({ ...consent, sharedAt: new Date() })]);
};

/** The one way that sharing ends. Tablets that show what was shared ask again, and are refused. */
export const endConsents = async where => {
  const consents = await Consent.findAll({ attributes: ['profileId', 'branchId'], where });
  if (consents.length > 0) {
    await Consent.destroy({ where });
    await publishConsents(consents);
  }
};
