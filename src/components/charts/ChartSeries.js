import { line } from 'd3-shape';
import { G, Path, Rect } from 'react-native-svg';
import { colors } from '../../styles/theme';

// The second line is dashed and marked with squares, so that colour does not tell the two apart alone.
const LOOKS = [{ rounding: 1 }, { rounding: 0, dashes: '6 6' }];

/** The chart's `index`th line through `points`, each `{x, y}` in pixels with the `radius` of its mark, if any. */
const ChartSeries = ({ index, points }) => (
  <G fill={colors.chart[index]}>
    <Path
      d={line()(points.map(({ x, y }) => [x, y])) ?? ''}
      fill="none"
      stroke={colors.chart[index]}
      strokeWidth={2.5}
      strokeDasharray={LOOKS[index].dashes}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
    {points.map(
      ({ x, y, radius }, place) =>
        radius > 0 && (
          <Rect
            key={place}
            x={x - radius}
            y={y - radius}
            width={radius * 2}
            height={radius * 2}
            rx={radius * LOOKS[index].rounding}
          />
        ),
    )}
  </G>
);

export default ChartSeries;
