import { openPatientThread, say } from '../../../server/test/support/messaging.js';
import { createLinkedPatient } from '../../../server/test/support/patients.js';
import { createPerson, createPharmacy } from '../../../server/test/support/people.js';
import { item, open, press, section, see } from '../steps.js';

const ask = [section('Pharmacy'), open('messaging.ask.title')];

const patientOfTwoPharmacies = async () => {
  const [pharmacy, person] = [await createPharmacy(), await createPerson()];
  await say(
    pharmacy.pharmacist,
    await openPatientThread(person, pharmacy),
    'How are the new tablets?',
  );
  await createLinkedPatient(await createPharmacy(), person);
  return person;
};

export default [
  {
    name: 'Asking a pharmacist',
    login: 'patient',
    largeText: true,
    stops: { AskPharmacist: [...ask, see('messaging.ask.notWatched')] },
  },
  {
    name: 'Asking without a link',
    login: () => createPerson(),
    once: true,
    stops: { 'AskPharmacist: not linked': [...ask, see('messaging.ask.linkFirst')] },
  },
  {
    name: 'Asking one of two pharmacies',
    login: patientOfTwoPharmacies,
    once: true,
    stops: {
      'Today: a pharmacist’s message': [see('messaging.read')],
      'Pharmacy: a pharmacist’s message': [ask[0]],
      'AskPharmacist: two pharmacies': [ask[1], see('messaging.ask.choose')],
    },
  },
  {
    name: 'Asking patients',
    login: 'pharmacist',
    stops: {
      'Messaging: a patient’s question': [
        section('Messaging'),
        item('come on Thursday'),
        see('messaging.ask.notWatchedForStaff'),
      ],
      'Patients: from a question': [press('messaging.viewRecord')],
      'Thread: with a patient': [
        press('messaging.message'),
        see('messaging.ask.notWatchedForStaff'),
      ],
    },
  },
];
