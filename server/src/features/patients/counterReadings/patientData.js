import { CounterReading } from '../../../db/models/index.js';

export default [
  {
    name: 'counterReadings',
    hiddenFromAdmins: true,
    read: patientId => CounterReading.findAll({ where: { patientId }, order: ['takenAt'] }),
  },
];
