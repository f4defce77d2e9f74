import { everyRow } from '../../../db/everyRow.js';
import { CounterReading } from '../../../db/models/index.js';

export default [
  {
    name: 'counterReadings',
    hiddenFromAdmins: true,
    read: patientId => everyRow(CounterReading, { where: { patientId }, order: ['takenAt', 'id'] }),
  },
];
