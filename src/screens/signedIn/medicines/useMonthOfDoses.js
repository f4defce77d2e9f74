import { dosesByDate } from '@ambervial/domain/medicines/doses';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { withQueued } from '../../../api/doseLogs';
import { useDoseHistoryQuery } from '../../../api/medicines';
import { useFormat } from '../../../hooks/useFormat';
import { useMedicines } from './useMedicines';

/** Gives `{days, query}`: each `{date, doses}` of a month (a luxon DateTime), for one medicine or for all. */
export const useMonthOfDoses = (month, medicineId, now) => {
  const { timeZone } = useFormat();
  const { medicines } = useMedicines();
  const queue = useSelector(state => state.queue);
  const [from, to] = [month.toISODate(), month.endOf('month').toISODate()];
  const query = useDoseHistoryQuery({ medicineId, from, to });
  const logs = query.currentData;

  const days = useMemo(() => {
    const withLogs = medicine => ({
      ...medicine,
      logs: logs.filter(log => log.medicineId === medicine.id),
    });
    const shown = logs ? medicines.filter(({ id }) => !medicineId || id === medicineId) : [];
    return dosesByDate(withQueued(shown.map(withLogs), queue), { from, to, timeZone }, now);
  }, [medicines, medicineId, logs, queue, from, to, timeZone, now]);

  return { days, query };
};
