import { Patient } from '../../../db/models/index.js';
import { wholeList } from '../../../db/wholeList.js';

export const listOwnLinks = async person => {
  const records = await Patient.ofPerson(person).findAll({
    include: 'tenant',
    order: ['createdAt'],
  });
  return wholeList(
    records.map(({ id, fullName, tenant }) => ({ id, fullName, pharmacyName: tenant.publicName })),
  );
};
