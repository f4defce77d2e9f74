import { createPharmacy } from '../../../server/test/support/people.js';
import { stateTours } from '../stateTours.js';
import { see } from '../steps.js';

const newcomer = role => async () => (await createPharmacy())[role];

export default [
  {
    name: 'An owner’s overview',
    login: 'admin',
    largeText: true,
    stops: { Overview: [see('overview.figure.sold')] },
  },
  {
    name: 'A pharmacist’s overview',
    login: 'pharmacist',
    stops: { 'Overview: tasks alone': [see('overview.hint.followUps')] },
  },
  {
    name: 'A quiet overview',
    login: newcomer('pharmacist'),
    stops: { 'Overview: a quiet day': [see('overview.quiet')] },
  },
  ...stateTours({
    name: 'The overview',
    sections: ['Overview'],
    sizes: ['landscape', 'phone'],
    login: 'admin',
    emptyLogin: newcomer('admin'),
  }),
].map(tour => ({ ...tour, onOverview: true }));
