import { dateIn, DAY_MS } from '@ambervial/domain/time';
import { createRandom } from '../seed/random';
import { surroundings, useSurroundings } from '../standIns/surroundings';
import Setting from './Setting';

const DAYS = 30;

const inventMonth = () => {
  const { between } = createRandom(DAYS);
  const moments = Array.from(
    { length: DAYS },
    (_, index) => new Date(Date.now() - (DAYS - 1 - index) * DAY_MS),
  );
  const record = (type, moment, values) => ({
    type,
    externalId: crypto.randomUUID(),
    takenAt: moment.toISOString(),
    ...values,
  });
  const figure = (type, moment, value1) => ({ type, date: dateIn(moment, 'system'), value1 });

  return {
    healthLog: moments.flatMap(moment => [
      record('bp', moment, { value1: between(122, 138), value2: between(76, 88) }),
      record('glucose', moment, { value1: between(52, 78) / 10 }),
      record('weight', moment, { value1: between(738, 748) / 10 }),
    ]),
    healthDays: moments.flatMap(moment => [
      figure('heart_rate', moment, between(66, 78)),
      figure('steps', moment, between(3000, 9000)),
      figure('active_minutes', moment, between(0, 3) * 15),
    ]),
  };
};

const HealthStorePanel = () => {
  const { healthLog = [] } = useSurroundings();
  const records = [...new Map(healthLog.map(entry => [entry.externalId, entry])).values()].filter(
    entry => !entry.deleted,
  );
  const weight = records.findLast(record => record.type === 'weight');
  const rewriteWeight = changes =>
    surroundings.set({ healthLog: [...healthLog, { ...weight, ...changes }] });

  return (
    <fieldset>
      <legend>Health store</legend>
      <button disabled={healthLog.length > 0} onClick={() => surroundings.set(inventMonth())}>
        Fill with {DAYS} days
      </button>
      <button disabled={!weight} onClick={() => rewriteWeight({ value1: weight.value1 - 1 })}>
        Lower the last weight
      </button>
      <button disabled={!weight} onClick={() => rewriteWeight({ deleted: true })}>
        Delete the last weight
      </button>
      <Setting name="healthDenied" label="Revoke health access" />
      <p>
        {records.length} records. {weight && `The last weight is ${weight.value1.toFixed(1)} kg.`}
      </p>
    </fieldset>
  );
};

export default HealthStorePanel;
