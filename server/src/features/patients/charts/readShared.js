import { NotFound } from '@ambervial/domain/errors';
import { isWholeDay } from '@ambervial/domain/health/deviceRecords';
import { Profile } from '../../../db/models/index.js';
import { wholeList } from '../../../db/wholeList.js';
import { currentMedicines } from '../../health/medicines/readMedicines.js';
import { readDays } from '../../health/readings/dayTotals.js';
import { newestOfEachType } from '../../health/readings/queries.js';
import { recordLooks } from '../consents/looks.js';
import { sharedWith } from '../consents/sharedWith.js';
import { openPatient } from '../records/openPatient.js';
import { buildChart } from './buildChart.js';

const RECENT_READINGS = 5;

/** The record's consent that `covers` what is asked for. The look is recorded before anything is given out. */
const lookUnderConsent = async (staff, id, covers) => {
  const patient = await openPatient(staff, id);
  const consents = (await sharedWith(staff, { patientId: patient.id })).filter(covers);
  if (consents.length === 0) {
    throw new NotFound('consents.notShared');
  }
  await recordLooks(
    staff,
    consents.map(consent => consent.id),
    'record',
  );
  return consents[0];
};

export const readSharedReadings = async ({ person, staff }, id, { type, from }) => {
  const consent = await lookUnderConsent(staff, id, ({ types }) => types.includes(type));
  const { profileId, patientId, enrollment } = consent;
  const [{ timeZone: zone }, { [type]: days }, recent] = await Promise.all([
    Profile.findByPk(profileId, { attributes: ['timeZone'] }),
    readDays(profileId, { from: from ?? -Infinity, to: Infinity }, [type]),
    newestOfEachType(profileId, [type], { count: RECENT_READINGS }),
  ]);
  const chart = { patientId, type, from, days, zone, enrollments: [enrollment] };
  return {
    ...(await buildChart(person, chart)),
    recent: recent.map(reading => ({
      ...reading,
      untimed: reading.untimed || isWholeDay(reading),
    })),
  };
};

export const readSharedMedicines = async (staff, id) => {
  const consent = await lookUnderConsent(staff, id, ({ subject }) => subject === 'medicines');
  return wholeList(await currentMedicines(consent.profileId));
};
