import { Patient } from '../../../db/models/index.js';
import { wholeList } from '../../../db/wholeList.js';
import { wholeBalanceOf } from '../../balances/entries/wholeBalanceOf.js';

const toLink = async ({ id, fullName, tenant: { publicName, currency } }) => ({
  id,
  fullName,
  pharmacyName: publicName,
  balance: await wholeBalanceOf({ partyId: id }, currency),
  currency,
});

export const listOwnLinks = async person => {
  const records = await Patient.ofPerson(person).findAll({
    include: 'tenant',
    order: ['createdAt'],
  });
  const links = [];
  for (const record of records) {
    links.push(await toLink(record));
  }
  return wholeList(links);
};
