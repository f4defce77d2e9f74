import { LinkCode } from '../../../db/models/index.js';

export default [
  {
    name: 'linkCodes',
    read: profileId =>
      LinkCode.findAll({ attributes: ['expiresAt', 'used'], where: { profileId } }),
  },
];
