import { DiscardedRecord, Measurement } from '../../../db/models/index.js';

export default [
  {
    name: 'measurements',
    read: profileId =>
      Measurement.findAll({
        attributes: { exclude: ['profileId', 'syncedAs', 'viewed'] },
        where: { profileId },
        order: ['type', 'takenAt'],
        raw: true,
      }),
  },
  {
    name: 'discardedRecords',
    read: profileId =>
      DiscardedRecord.findAll({ attributes: ['externalId', 'syncedAs'], where: { profileId } }),
  },
];
