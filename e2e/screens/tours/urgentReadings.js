import { dateIn } from '@ambervial/domain/time';
import { addPressure } from '../../../server/test/support/health.js';
import { createPerson } from '../../../server/test/support/people.js';
import { zoneAtNoon } from '../../../server/test/support/time.js';
import { back, close, open, press, section, see } from '../steps.js';

const withLowGlucose = async () => {
  const timeZone = zoneAtNoon();
  const person = await createPerson({ timeZone });
  await addPressure(person, 200, 125, 9);
  await person.post('/measurements/bulk', {
    items: [
      { type: 'glucose', value1: 2.4 },
      { type: 'steps', value1: 3000, externalId: `steps:${dateIn(Date.now(), timeZone)}` },
    ],
  });
  return person;
};

export default [
  {
    name: 'Urgent readings',
    login: withLowGlucose,
    once: true,
    largeText: true,
    stops: {
      'Today: very low glucose': [
        see('health.urgent.advice_glucose'),
        see('health.urgent.followUp'),
      ],
      'ReadingHistory: urgent': [press('common.view'), press('health.history.title')],
      'ReadingHistory: correct a running total': [
        back,
        back,
        section('Health'),
        open('health.type.steps'),
        press('health.history.title'),
        press('health.reading.editNamed'),
        see('health.reading.editRunning'),
      ],
      'ReadingHistory: delete a running total': [
        close,
        press('health.reading.deleteNamed'),
        see('health.reading.deleteRunning'),
      ],
    },
  },
];
