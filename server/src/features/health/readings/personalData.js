import { everyRow } from '../../../db/everyRow.js';
import { DiscardedRecord, Measurement } from '../../../db/models/index.js';

export default [
  {
    name: 'measurements',
    read: profileId =>
      everyRow(Measurement, {
        attributes: { exclude: ['profileId', 'syncedAs', 'viewed'] },
        where: { profileId },
        order: ['type', 'takenAt', 'id'],
        raw: true,
      }),
  },
  {
    name: 'discardedRecords',
    read: profileId =>
      everyRow(DiscardedRecord, {
        attributes: ['externalId', 'syncedAs'],
        where: { profileId },
        order: ['externalId'],
      }),
  },
];
