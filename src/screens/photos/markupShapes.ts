import type {MarkupPoint, MarkupShape} from '../../types';

// The server enforces the first two limits.
export const MAX_SHAPE_COUNT = 100;
const MAX_POINT_COUNT = 500;
export const MAX_MARKUP_TEXT_LENGTH = 60;

// Fractions of the photo's sides.
const MIN_PEN_STEP = 0.006;
const MIN_SHAPE_EXTENT = 0.02;

function computeDistance(start: MarkupPoint, end: MarkupPoint): number {
  return Math.hypot(end.x - start.x, end.y - start.y);
}

/** Converts an offset within `length` to a fraction from 0 to 1, with three decimals. */
export function toFraction(offset: number, length: number): number {
  return Math.round(Math.min(Math.max(offset / length, 0), 1) * 1000) / 1000;
}

/** Returns `shape` after the finger that draws it has moved to `point`. */
export function extendShape(
  shape: MarkupShape,
  point: MarkupPoint,
): MarkupShape {
  const {kind, points} = shape;
  if (kind !== 'pen') {
    return {...shape, points: [points[0] ?? point, point]};
  }
  if (computeDistance(points.at(-1) ?? point, point) < MIN_PEN_STEP) {
    return shape;
  }
  const keptPoints =
    points.length < MAX_POINT_COUNT
      ? points
      : points.filter((_, index) => index % 2 === 0);
  return {...shape, points: [...keptPoints, point]};
}

/** False for a shape smaller than `MIN_SHAPE_EXTENT`, which an accidental tap draws. */
export function isShapeVisible({points}: MarkupShape): boolean {
  return points.some(
    point => computeDistance(points[0] ?? point, point) >= MIN_SHAPE_EXTENT,
  );
}
