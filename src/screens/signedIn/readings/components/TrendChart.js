import { MEASUREMENTS } from '@ambervial/domain/health/measurementTypes';
import { linesOf } from '@ambervial/domain/health/trends';
import { datesOf, daysBetween, inZone } from '@ambervial/domain/time';
import { LineChart } from '../../../../components';
import { useReadingWords } from '../useReadingWords';

const WEEK = 7;
const MOST_MONTH_TICKS = 6;

const dayAxis = (period, format) => {
  const dates = datesOf(period);
  return dates.length <= WEEK
    ? { xTicks: dates, formatX: format.weekday }
    : {
        xTicks: dates.filter((_, index) => (dates.length - 1 - index) % WEEK === 0),
        formatX: format.dayMonth,
      };
};

const monthAxis = ({ from, to }, format) => {
  const [first, last] = [from, to].map(date => inZone(date, 'utc').startOf('month'));
  const { months } = last.diff(first, 'months');
  const apart = Math.ceil(months / MOST_MONTH_TICKS);
  const ticks = Array.from({ length: Math.floor(months / apart) + 1 }, (_, index) =>
    last.minus({ months: index * apart }).toISODate(),
  );
  return { xTicks: ticks.reverse(), formatX: format.monthYear };
};

/** A result of `trendOf` or `longTrendOf`, drawn across its whole period. */
const TrendChart = ({ type, trend, period, ...chart }) => {
  const { t, format, number, unit, value, valueWithUnit } = useReadingWords();
  const { step = 'day' } = trend;
  const nameStep = {
    day: format.dayMonth,
    week: date => t('health.chart.weekOf', { date: format.date(date) }),
    month: format.monthYear,
  }[step];

  return (
    <LineChart
      {...chart}
      {...(step === 'day' ? dayAxis : monthAxis)(period, format)}
      fromZero={MEASUREMENTS[type].addsUp}
      series={linesOf(type, trend.points, t)}
      formatY={y => number(y, 1)}
      describePoint={point =>
        t('health.chart.point', {
          date: nameStep(point.date),
          value: valueWithUnit(point),
          count: point.count,
        })
      }
      summary={t('health.chart.summary', {
        name: t(`health.type.${type}`),
        days: t('health.days', { count: daysBetween(period.from, period.to) + 1 }),
        unit: unit(type),
        first: value(trend.points[0]),
        last: value(trend.points.at(-1)),
        average: value(trend.average),
      })}
    />
  );
};

export default TrendChart;
