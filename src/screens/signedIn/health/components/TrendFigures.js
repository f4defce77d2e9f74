import { MEASUREMENTS } from '@ambervial/domain/health/measurementTypes';
import { targetLines } from '@ambervial/domain/programs/targetLines';
import { Column, EmptyState, Row, Stat } from '../../../../components';
import { usePrograms } from '../../programs/usePrograms';
import TrendChart from '../../readings/components/TrendChart';
import { useReadingWords } from '../../readings/useReadingWords';

/** A period's chart, with its averages and extremes. */
const TrendFigures = ({ type, trend, period }) => {
  const { t, value } = useReadingWords();
  const { active } = usePrograms();
  const context = MEASUREMENTS[type].addsUp ? 'day' : type;
  const stat = (name, figure) => (
    <Stat key={name} label={t(`health.stat.${name}`, { context })} value={value(figure)} />
  );

  return trend ? (
    <>
      <TrendChart
        key={type}
        {...{ type, trend, period }}
        targets={targetLines(type, trend.average.unit, active)}
      />
      <Column gap={2}>
        <Row wrap gap={2} align="stretch">
          {['average', 'lowest', 'highest'].map(name => stat(name, trend[name]))}
        </Row>
        {trend.groups.length > 0 && (
          <Row wrap gap={2} align="stretch">
            {trend.groups.map(({ name, average }) => stat(name, average))}
          </Row>
        )}
      </Column>
    </>
  ) : (
    <EmptyState
      icon="chart-line-variant"
      tone="muted"
      title={t('health.noneInPeriod')}
      message={t('health.noneInPeriodHint')}
    />
  );
};

export default TrendFigures;
