import { KnownSource, Profile, Session } from '../../../db/models/index.js';

export default [
  {
    name: 'profile',
    read: id =>
      Profile.findAll({ attributes: { exclude: ['deletionRequestedAt'] }, where: { id } }),
  },
  {
    name: 'devices',
    read: profileId =>
      Session.findAll({
        attributes: ['deviceName', 'createdAt', 'expiresAt'],
        where: { profileId },
      }),
  },
  {
    name: 'signInSources',
    read: profileId =>
      KnownSource.findAll({ attributes: ['kind', 'signedInAt'], where: { profileId } }),
  },
];
