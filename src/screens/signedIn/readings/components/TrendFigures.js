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
  const stat = (name, figure) => (
    <View key={name} style={[styles.third, { minWidth: scaled(120) }]}>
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
  third: { flexGrow: 1, flexBasis: '30%' },
});

export default TrendFigures;
