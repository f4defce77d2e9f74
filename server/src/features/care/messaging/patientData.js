import { Message } from '../../../db/models/index.js';

export default [
  {
    name: 'messages',
    hiddenFromAdmins: true,
    // An account that was unlinked may be another person's.
    read: patientId =>
      Message.findAll({
        attributes: ['at', 'staffName', 'body'],
        include: [{ association: 'thread', attributes: [], where: { patientId, unlinked: false } }],
        order: ['at'],
      }),
  },
];
