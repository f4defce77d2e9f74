import { Refusal } from '@ambervial/domain/errors';
import { Op } from 'sequelize';
import { inTransaction } from '../../../db/connection.js';
import { Profile, Session } from '../../../db/models/index.js';
import { refreshAccounts } from '../profiles/refreshAccounts.js';
import { auditWrongUnlockPin } from '../signIn/auditWrongPins.js';
import { hashSecret, isPasswordOf, isPinOf } from '../signIn/secrets.js';
import { sessionSource } from '../signIn/sources.js';

const secretsOf = person => Profile.scope('withSecrets').findByPk(person.id);

/** For what an open session alone may not do. Call it before a transaction opens. */
export const confirmPassword = async (person, password) => {
  if (!(await isPasswordOf(await secretsOf(person), password, sessionSource(person)))) {
    throw new Refusal('account.wrongPassword', {}, { field: 'password' });
  }
};

const confirmPin = async (person, pin) => {
  if (!(await isPinOf(await secretsOf(person), pin, sessionSource(person)))) {
    await auditWrongUnlockPin(person.id);
    throw new Refusal('account.wrongPin', {}, { field: 'pin' });
  }
};

export const confirmIdentity = (person, { pin, password }) =>
  pin ? confirmPin(person, pin) : confirmPassword(person, password);

/** Sets a new password, and signs every other device out. */
export const changePassword = async (person, { password, newPassword }) => {
  await confirmPassword(person, password);
  const passwordHash = await hashSecret(newPassword);

  await inTransaction(async () => {
    await Profile.update({ passwordHash }, { where: { id: person.id } });
    await Session.destroy({ where: { profileId: person.id, id: { [Op.ne]: person.sessionId } } });
  });
};

export const setPin = async (person, { password, pin }) => {
  await confirmPassword(person, password);
  await Profile.update({ pinHash: await hashSecret(pin) }, { where: { id: person.id } });
  await refreshAccounts([person.id]);
};
