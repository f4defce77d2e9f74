import Svg, { G, Line, Text } from 'react-native-svg';
import { colors, fonts, tones } from '../../styles/theme';
import ChartMark from './ChartMark';
import ChartSeries from './ChartSeries';

const MOST_DOTS = 45;

/** Draws the axes and lines of a LineChart, and marks the points at `chosenX`. */
const ChartPlot = ({ series, marks, layout, size: { width, height, fontSize }, chosenX }) => {
  const { xAt, yAt, left, top, bottom, xLabels, yLabels } = layout;
  const lettering = { fontSize, fontFamily: fonts.regular, fill: colors.muted };

  return (
    <Svg aria-hidden width={width} height={height}>
      {yLabels.map(({ at, text, isTarget }) => (
        <G key={at}>
          <Line
            x1={left}
            x2={width}
            y1={at}
            y2={at}
            stroke={isTarget ? tones.good.color : colors.divider}
            strokeDasharray={isTarget ? '4 4' : undefined}
          />
          <Text
            {...lettering}
            {...(isTarget && { fill: tones.good.color })}
            x={left - 8}
            y={at + fontSize / 3}
            textAnchor="end"
          >
            {text}
          </Text>
        </G>
      ))}
      {xLabels.map(({ at, text }) => (
        <Text key={at} {...lettering} x={at} y={height - fontSize / 3} textAnchor="middle">
          {text}
        </Text>
      ))}
      {marks.xs.map(x => (
        <G key={x}>
          <Line x1={xAt(x)} x2={xAt(x)} y1={top} y2={bottom} stroke={colors.outline} />
          <ChartMark x={xAt(x)} y={bottom + 5} />
        </G>
      ))}
      {chosenX !== undefined && (
        <Line
          x1={xAt(chosenX)}
          x2={xAt(chosenX)}
          y1={top}
          y2={bottom}
          stroke={colors.fieldBorder}
        />
      )}
      {series.map(({ label, points }, index) => (
        <ChartSeries
          key={label}
          index={index}
          points={points.map(({ x, y }) => ({
            x: xAt(x),
            y: yAt(y),
            radius: x === chosenX ? 6 : points.length <= MOST_DOTS && 3.5,
          }))}
        />
      ))}
    </Svg>
  );
};

export default ChartPlot;
