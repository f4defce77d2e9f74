import { PDF_COLORS } from '../../../../documents/houseStyle.js';

const [WIDTH, HEIGHT] = [246, 100];
const PLOT = { left: 30, right: WIDTH - 3, top: 8, bottom: HEIGHT - 14 };
const LINE_COLORS = ['#C96A0A', '#1F5FA8'];
const TARGET_COLOR = '#0F7048';
const FONT_SIZE = 7;
const HEADROOM = 0.08;
const MOST_DOTS = 45;

const scale =
  ([least, most], [start, end]) =>
  value =>
    start + ((value - least) / (most - least)) * (end - start);

// Only our own numbers and dates go into the picture, never a person's text.
const label = (text, x, y, anchor, color = PDF_COLORS.muted) =>
  `<text x="${x}" y="${y}" text-anchor="${anchor}" font-size="${FONT_SIZE}" fill="${color}">${text}</text>`;

/** A small line chart under its legend. */
export const chart = ({ lines, unit, targets, fromZero, from, to }, { format, number }) => {
  const heights = [...lines.flatMap(line => line.points.map(point => point.y)), ...targets];
  const edges = [
    fromZero ? 0 : Math.floor(Math.min(...heights) * (1 - HEADROOM)),
    Math.floor(Math.max(...heights) * (1 + HEADROOM)) + 1,
  ];
  const yAt = scale(edges, [PLOT.bottom, PLOT.top]);
  const xAt = scale([Date.parse(from), Date.parse(to)], [PLOT.left, PLOT.right]);

  const level = (y, stroke, color) =>
    `<path d="M${PLOT.left} ${yAt(y)}H${PLOT.right}" stroke-width="0.5" ${stroke}/>${label(number(y, 1), PLOT.left - 4, yAt(y) + 2.5, 'end', color)}`;
  const drawLine = ({ points }, index) => {
    const spots = points.map(({ x, y }) => [xAt(Date.parse(x)), yAt(y)]);
    const dots =
      spots.length > MOST_DOTS
        ? []
        : spots.map(([x, y]) => `<circle cx="${x}" cy="${y}" r="1.4"/>`);
    return `<g fill="${LINE_COLORS[index]}"><polyline points="${spots.join(' ')}" fill="none" stroke="${LINE_COLORS[index]}" stroke-linejoin="round"/>${dots.join('')}</g>`;
  };
  const shapes = [
    ...edges
      .filter(y => targets.every(target => Math.abs(yAt(target) - yAt(y)) > FONT_SIZE))
      .map(y => level(y, `stroke="${PDF_COLORS.rule}"`)),
    ...targets.map(y => level(y, `stroke="${TARGET_COLOR}" stroke-dasharray="2 2"`, TARGET_COLOR)),
    ...lines.map(drawLine),
    label(format.date(from), PLOT.left, HEIGHT - 2, 'start'),
    label(format.date(to), PLOT.right, HEIGHT - 2, 'end'),
  ];
  const legend = lines.map((line, index) => ({
    text: `${line.label}  `,
    bold: true,
    color: LINE_COLORS[index],
  }));

  return [
    { fontSize: 9, text: [...legend, { text: unit, style: 'muted' }] },
    {
      svg: `<svg width="${WIDTH}" height="${HEIGHT}" viewBox="0 0 ${WIDTH} ${HEIGHT}">${shapes.join('')}</svg>`,
    },
  ];
};
