import { Conflict } from '@ambervial/domain/errors';
import { Op } from 'sequelize';
import { inTransaction } from '../../../db/connection.js';
import { Profile } from '../../../db/models/index.js';
import { announce } from '../../../facts.js';
import { hashSecret } from './secrets.js';

/** Works only on an unfinished profile, so that a session alone cannot replace a password. */
export const finishSignUp = async (person, { fullName, password }) => {
  const passwordHash = await hashSecret(password);

  await inTransaction(async () => {
    await announce('nameChanged', { person, fullName });
    const [changed] = await Profile.update(
      { fullName, passwordHash },
      { where: { id: person.id, [Op.or]: { passwordHash: null, fullName: null } } },
    );
    if (changed === 0) {
      throw new Conflict();
    }
  });
};
