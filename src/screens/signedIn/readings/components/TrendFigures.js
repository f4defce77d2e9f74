import { MEASUREMENTS } from '@ambervial/domain/health/measurementTypes';
import { StyleSheet, View } from 'react-native';
import { EmptyState, Row, Stat } from '../../../../components';
import { useLayout } from '../../../../hooks/useLayout';
import { useReadingWords } from '../useReadingWords';
import TrendChart from './TrendChart';

/** A period's chart, with its averages and extremes. */
const TrendFigures = ({ type, trend, ...chart }) => {
  const { t, value } = useReadingWords();
  const { scaled } = useLayout();
  const context = MEASUREMENTS[type].addsUp ? 'day' : type;
  // Three abreast would leave a fourth alone.
  const flexBasis = trend?.groups.length === 1 ? '45%' : '30%';
  const stat = (name, figure) => (
    <View key={name} style={[styles.tile, { flexBasis, minWidth: scaled(120) }]}>
      <Stat label={t(`health.stat.${name}`, { context })} value={value(figure)} />
    </View>
  );

  return trend ? (
    <>
      <TrendChart key={type} type={type} trend={trend} {...chart} />
      <Row wrap gap={2} align="stretch">
        {['average', 'lowest', 'highest'].map(name => stat(name, trend[name]))}
        {trend.groups.map(({ name, average }) => stat(name, average))}
      </Row>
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

const styles = StyleSheet.create({
  tile: { flexGrow: 1 },
});

export default TrendFigures;
