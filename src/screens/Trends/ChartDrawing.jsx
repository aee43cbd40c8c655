import { Circle, Line, Rect, Svg } from 'react-native-svg';
import { borders, colors, tones } from '../../constants/theme.js';
import { BAND_HEIGHT, BAND_RATINGS, CHART_HEIGHT } from './chartLayout.js';

const MARK_RADIUS = 4;
const DASH_PATTERN = '3 4';

/** A measurement is a dot, a range is a solid bar, and a bare rating is a hollow bar on its band. */
function Mark({ mark: { kind, x, y, top, bottom } }) {
  const outline = { testID: `trend-${kind}`, stroke: colors.header, strokeWidth: borders.thick };
  if (kind === 'measurement')
    return <Circle cx={x} cy={y} r={MARK_RADIUS} fill={colors.header} {...outline} />;
  return (
    <Rect
      x={x - MARK_RADIUS / 2}
      y={top}
      width={MARK_RADIUS}
      height={bottom - top}
      rx={MARK_RADIUS / 2}
      fill={kind === 'range' ? colors.header : colors.surface}
      {...outline}
    />
  );
}

/** The line is solid only between two measurements. */
function Segment({ from, to }) {
  const isMeasured = from.kind === 'measurement' && to.kind === 'measurement';
  return (
    <Line
      x1={from.x}
      y1={from.y}
      x2={to.x}
      y2={to.y}
      stroke={colors.header}
      strokeWidth={borders.thick}
      strokeDasharray={isMeasured ? undefined : DASH_PATTERN}
    />
  );
}

export default function ChartDrawing({ marks, width }) {
  return (
    <Svg width={width} height={CHART_HEIGHT}>
      {BAND_RATINGS.map((rating, index) => (
        <Rect
          key={rating}
          y={index * BAND_HEIGHT}
          width={width}
          height={BAND_HEIGHT}
          fill={tones[rating].fill}
        />
      ))}
      {marks.slice(1).map((mark, index) => (
        <Segment key={mark.id} from={marks[index]} to={mark} />
      ))}
      {marks.map((mark) => (
        <Mark key={mark.id} mark={mark} />
      ))}
    </Svg>
  );
}
