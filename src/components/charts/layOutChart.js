import { scaleLinear } from 'd3-scale';

const EDGE = 10;
const Y_TICKS = 4;
const LABEL_GAP = 14;
// Lato's digits are about this share of their height wide.
const LETTER_WIDTH = 0.6;

const positionOf = x => (typeof x === 'number' ? x : Date.parse(x));

/** Keeps the labels that have room, starting from the last. */
const spacedOut = labels =>
  labels.reduceRight((kept, label) => {
    const [next] = kept;
    const fits =
      !next ||
      (next.at - label.at >= (next.width + label.width) / 2 + LABEL_GAP &&
        next.text !== label.text);
    return fits ? [label, ...kept] : kept;
  }, []);

/** Where everything goes in a chart of this size: the scales `xAt` and `yAt`, the plot's edges and the axes' labels. */
export const layOutChart = (
  { series, targets, marks, xTicks, fromZero, formatX, formatY },
  { width, height, fontSize },
) => {
  const points = series.flatMap(line => line.points);
  const widthOf = text => text.length * fontSize * LETTER_WIDTH;

  const heights = [...points.map(point => point.y), ...targets, ...(fromZero ? [0] : [])];
  const [least, most] = [Math.min(...heights), Math.max(...heights)];
  const margin = (most - least) * 0.05 || 2;
  const top = fontSize;
  const bottom = height - fontSize * 2;
  const yAt = scaleLinear(
    [least >= 0 ? Math.max(least - margin, 0) : least - margin, most + margin],
    [bottom, top],
  ).nice(Y_TICKS * 2);
  const isClearOfTargets = y =>
    targets.every(target => Math.abs(yAt(target) - yAt(y)) > fontSize * 1.2);
  const yLabels = [...yAt.ticks(Y_TICKS).filter(isClearOfTargets), ...targets].map(y => ({
    at: yAt(y),
    text: formatY(y),
    isTarget: targets.includes(y),
  }));

  const ticks = (xTicks ?? series[0].points.map(point => point.x)).map(x => ({
    x,
    text: formatX(x),
  }));
  const positions = [...[...ticks, ...points].map(({ x }) => x), ...marks.xs].map(positionOf);
  const left = Math.max(...yLabels.map(label => widthOf(label.text))) + EDGE;
  // A capital, as in "Mon", is wider than a digit.
  const overhangOf = tick => widthOf(tick.text) / 2 + fontSize / 4;
  const scale = scaleLinear(
    [Math.min(...positions), Math.max(...positions)],
    [Math.max(overhangOf(ticks[0]), left + EDGE), width - Math.max(overhangOf(ticks.at(-1)), EDGE)],
  );
  const xAt = x => scale(positionOf(x));
  const xLabels = spacedOut(
    ticks.map(({ x, text }) => ({ at: xAt(x), text, width: widthOf(text) })),
  );

  return { xAt, yAt, left, top, bottom, xLabels, yLabels };
};
