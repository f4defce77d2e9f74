import { found } from '@ambervial/domain/errors';
import { Session } from '../../../db/models/index.js';

export const signOutDevice = async (person, id) => {
  found(await Session.ofPerson(person).destroy({ where: { id } }));
};
