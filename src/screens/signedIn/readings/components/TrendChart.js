import { MEASUREMENTS } from '@ambervial/domain/health/measurementTypes';
import { linesOf } from '@ambervial/domain/health/trends';
import { datesOf } from '@ambervial/domain/time';
import { LineChart } from '../../../../components';
import { useReadingWords } from '../useReadingWords';

const WEEK = 7;

/** A `trendOf` result, drawn across its whole period. */
const TrendChart = ({ type, trend, period, ...chart }) => {
  const { t, format, number, unit, value, valueWithUnit } = useReadingWords();
  const dates = datesOf(period);
  const isOneWeek = dates.length <= WEEK;

  return (
    <LineChart
      {...chart}
      fromZero={MEASUREMENTS[type].addsUp}
      series={linesOf(type, trend.points, t)}
      xTicks={
        isOneWeek ? dates : dates.filter((_, index) => (dates.length - 1 - index) % WEEK === 0)
      }
      formatX={isOneWeek ? format.weekday : format.dayMonth}
      formatY={y => number(y, 1)}
      describePoint={point =>
        t('health.chart.point', {
          date: format.dayMonth(point.date),
          value: valueWithUnit(point),
          count: point.count,
        })
      }
      summary={t('health.chart.summary', {
        name: t(`health.type.${type}`),
        days: t('health.days', { count: dates.length }),
        unit: unit(type),
        first: value(trend.points[0]),
        last: value(trend.points.at(-1)),
        average: value(trend.average),
      })}
    />
  );
};

export default TrendChart;
