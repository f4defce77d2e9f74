import { findCover } from './cover.js';
import { coverTerms } from './replies.js';

export default [
  {
    name: 'cover',
    read: async patientId => coverTerms.array().parse([await findCover(patientId)].filter(Boolean)),
  },
];
