import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg from 'react-native-svg';
import { useWidth } from '../../hooks/useWidth';
import { typography } from '../../styles/theme';
import Text from '../display/Text';
import Column from '../layout/Column';
import Row from '../layout/Row';
import ChartMark from './ChartMark';
import ChartPlot from './ChartPlot';
import ChartSeries from './ChartSeries';
import { layOutChart } from './layOutChart';

const SWATCH = [
  { x: 2, y: 5 },
  { x: 16, y: 5, radius: 4 },
  { x: 30, y: 5 },
];

/**
 * One or two `series` of `{label, points: [{x, y}]}` in x order, where x is a number, a date or an instant.
 * `targets` are y values, drawn dashed. `xTicks` are the x values to label where there is room, which also stretch
 * the axis. A tap shows the nearest point, in the words of `describePoint` if given. A screen reader hears `summary`.
 * `marks`, as `{label, xs}`, are events that stand along the foot.
 */
const LineChart = ({
  series,
  targets = [],
  marks = { xs: [] },
  summary,
  height: plainHeight = 220,
  describePoint,
  onPressPoint,
  ...axes
}) => {
  const { fontScale } = useWindowDimensions();
  const [width, measure] = useWidth();
  const [chosenX, setChosenX] = useState();
  const { points } = series[0];
  const height = plainHeight * Math.sqrt(fontScale);
  const size = { width, height, fontSize: typography.badge.fontSize * fontScale };
  const layout =
    width > 0 && points.length > 0 && layOutChart({ series, targets, marks, ...axes }, size);
  const chosen = series.flatMap(line => line.points.find(point => point.x === chosenX) ?? []);

  const chooseNearest = ({ nativeEvent }) => {
    const distanceTo = point => Math.abs(layout.xAt(point.x) - nativeEvent.locationX);
    const nearest = points.reduce((best, point) =>
      distanceTo(point) < distanceTo(best) ? point : best,
    );
    setChosenX(nearest.x);
    return nearest;
  };
  const press = event => {
    const point = chooseNearest(event);
    onPressPoint?.(point);
  };

  return (
    <Column gap={1}>
      <Row wrap justify="space-between" style={styles.caption}>
        <Row wrap style={styles.caption}>
          {series.map(({ label }, index) => (
            <Row key={label} gap={1.5}>
              <Svg aria-hidden width={32} height={10}>
                <ChartSeries index={index} points={SWATCH} />
              </Svg>
              <Text variant="secondary">{label}</Text>
            </Row>
          ))}
          {marks.xs.length > 0 && (
            <Row gap={1.5}>
              <Svg aria-hidden width={12} height={10}>
                <ChartMark x={6} y={10} />
              </Svg>
              <Text variant="secondary">{marks.label}</Text>
            </Row>
          )}
        </Row>
        {chosen.length > 0 && (
          <Text bold variant="secondary" tone="plain" role="status">
            {describePoint?.(chosen[0]) ??
              `${axes.formatX(chosenX)} · ${chosen.map(point => axes.formatY(point.y)).join(' / ')}`}
          </Text>
        )}
      </Row>
      <View
        accessible
        role="img"
        aria-label={summary}
        style={[styles.plot, { height }]}
        onLayout={measure}
        onStartShouldSetResponder={() => Boolean(layout)}
        onResponderMove={chooseNearest}
        onResponderRelease={press}
      >
        {layout && <ChartPlot {...{ series, marks, layout, size }} chosenX={chosen[0]?.x} />}
      </View>
    </Column>
  );
};

const styles = StyleSheet.create({
  caption: { rowGap: 0 },
  plot: { pointerEvents: 'box-only', overflow: 'hidden' },
});

export default LineChart;
