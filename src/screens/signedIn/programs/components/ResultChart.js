import { trendOf } from '@ambervial/domain/health/trends';
import { BP_WINDOW_DAYS } from '@ambervial/domain/programs/bpResult';
import { targetLines } from '@ambervial/domain/programs/targetLines';
import { lastDays } from '@ambervial/domain/time';
import { LineChart } from '../../../../components';
import TrendChart from '../../readings/components/TrendChart';
import { useReadings } from '../../readings/useReadings';
import { useReadingWords } from '../../readings/useReadingWords';
import WorkoutWeek from './WorkoutWeek';

/** `compact` suits Today, where the years of kidney results would be the same each day. */
const ResultChart = ({ result, compact }) => {
  const { t, format, number, unit } = useReadingWords();
  const { today } = useReadings();
  const height = compact ? 150 : 200;
  const linesFor = type => targetLines(type, unit(type), [result]);

  if (result.program === 'workout') {
    return <WorkoutWeek result={result} compact={compact} />;
  }
  if (result.program === 'bp') {
    const period = lastDays(BP_WINDOW_DAYS, today);
    const trend = trendOf('bp', result.days, { ...period, unit: unit('bp') });
    return (
      trend && <TrendChart type="bp" {...{ trend, period, height }} targets={linesFor('bp')} />
    );
  }
  if (compact) {
    return null;
  }
  const points = result.points.map(({ takenAt, value1 }) => ({ x: takenAt, y: value1 }));
  const describePoint = ({ x, y }) =>
    t('programs.egfrOn', { value: number(y, 1), date: format.date(x) });

  return (
    <LineChart
      series={[{ label: t('programs.allYears'), points }]}
      targets={linesFor('egfr')}
      height={height}
      formatX={result.isEarlyEstimate ? format.date : format.monthYear}
      formatY={y => number(y, 1)}
      describePoint={describePoint}
      summary={t('programs.egfrSummary', {
        first: describePoint(points[0]),
        last: describePoint(points.at(-1)),
      })}
    />
  );
};

export default ResultChart;
