/**
 * Builds one path from many copies of a shape, because each SVG element is a native view.
 *
 * A `shape` is path data of absolute M, L, Q, C and Z commands that points up from the origin.
 * A `placement` is `[x, y, angle = 0, scale = 1]`, with `angle` in degrees clockwise.
 * A `curve` is path data of one Bézier segment: M, then one absolute L, Q or C command.
 * In a shape or a curve, exactly one space separates the x and y of a point.
 */

const COORDINATE_PAIR_PATTERN = /(-?[\d.]+) (-?[\d.]+)/g;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** A segment so short that a round-capped stroke draws it as a disc. */
export const DOT = 'M0 0L0 0.1';

function roundCoordinate(value) {
  return Math.round(value * 100) / 100;
}

function transformShape(shape, [originX, originY, angle = 0, scale = 1]) {
  const cosine = Math.cos(angle * RADIANS_PER_DEGREE) * scale;
  const sine = Math.sin(angle * RADIANS_PER_DEGREE) * scale;
  return shape.replace(COORDINATE_PAIR_PATTERN, (_match, x, y) => {
    const transformedX = originX + Number(x) * cosine - Number(y) * sine;
    const transformedY = originY + Number(x) * sine + Number(y) * cosine;
    return `${roundCoordinate(transformedX)} ${roundCoordinate(transformedY)}`;
  });
}

function interpolate(from, to, fraction) {
  return from + (to - from) * fraction;
}

/** Returns `[x, y, tangentAngle]` at `fraction` of a Bézier curve (De Casteljau's algorithm). */
function evaluateCurve(points, fraction) {
  const reducedPoints = points.slice(1).map((point, index) => ({
    x: interpolate(points[index].x, point.x, fraction),
    y: interpolate(points[index].y, point.y, fraction),
  }));
  if (reducedPoints.length > 1) return evaluateCurve(reducedPoints, fraction);

  const [from, to] = points;
  const tangentAngle = Math.atan2(to.x - from.x, from.y - to.y) / RADIANS_PER_DEGREE;
  return [reducedPoints[0].x, reducedPoints[0].y, tangentAngle];
}

/** Returns a shape that approximates an ellipse centred on the origin. */
export function createEllipse(radiusX, radiusY) {
  const controlX = roundCoordinate((radiusX * 4) / 3);
  const rightHalf = `C${controlX} ${-radiusY} ${controlX} ${radiusY} 0 ${radiusY}`;
  const leftHalf = `C${-controlX} ${radiusY} ${-controlX} ${-radiusY} 0 ${-radiusY}`;
  return `M0 ${-radiusY}${rightHalf}${leftHalf}Z`;
}

/** Returns one copy of `shape` per placement. */
export function placeShape(shape, placements) {
  return placements.map((placement) => transformShape(shape, placement)).join('');
}

/** Returns `count` copies of `shape`, rotated evenly around the placement. */
export function repeatAroundPoint(shape, [x, y, startAngle = 0, scale = 1], count) {
  const placements = [];
  for (let index = 0; index < count; index += 1) {
    placements.push([x, y, startAngle + (360 * index) / count, scale]);
  }
  return placeShape(shape, placements);
}

/**
 * Returns `count` (2 or more) copies of `shape` on each curve, aligned with its tangent.
 * `start` and `end` are fractions of the curve. The scale runs from 1 to `endScale`.
 */
export function repeatAlongCurves(shape, curves, { count, start = 0, end = 1, endScale = 1 }) {
  const placements = [];
  for (const curve of curves) {
    const matches = [...curve.matchAll(COORDINATE_PAIR_PATTERN)];
    const points = matches.map(([, x, y]) => ({ x: Number(x), y: Number(y) }));
    for (let index = 0; index < count; index += 1) {
      const progress = index / (count - 1);
      const [x, y, angle] = evaluateCurve(points, interpolate(start, end, progress));
      placements.push([x, y, angle, interpolate(1, endScale, progress)]);
    }
  }
  return placeShape(shape, placements);
}
