import { RegisterEntry } from '../../../db/models/index.js';

const FIELDS =
  'at kind productName units party address prescriber collectedBy idChecked suppliedBy reason';

export default [
  {
    name: 'controlledRegister',
    read: async patientId => {
      const entries = await RegisterEntry.findAll({
        attributes: FIELDS.split(' '),
        include: { association: 'sale', attributes: [], where: { patientId } },
        order: ['at'],
        raw: true,
      });
      return entries.map(entry => ({ ...entry, units: Number(entry.units) }));
    },
  },
];
