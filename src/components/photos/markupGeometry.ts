import type {ImageSize} from '../../services/images';
import type {MarkupPoint, MarkupShape} from '../../types';

// Fractions of the photo's longer side.
const STROKE_WIDTH = 0.009;
const ARROWHEAD_LENGTH = 0.05;
const FONT_SIZE = 0.048;

const ARROWHEAD_ANGLE = Math.PI / 6;
/** A generous average glyph width, as a fraction of the font size. */
const GLYPH_WIDTH = 0.62;

export interface TextLayout extends MarkupPoint {
  fontSize: number;
}

function getLongerSide({width, height}: ImageSize): number {
  return Math.max(width, height);
}

export function getStrokeWidth(size: ImageSize): number {
  return STROKE_WIDTH * getLongerSide(size);
}

function buildPolyline(points: MarkupPoint[]): string {
  return `M${points.map(({x, y}) => `${x} ${y}`).join('L')}`;
}

function buildArrow(
  tail: MarkupPoint,
  head: MarkupPoint,
  headLength: number,
): string {
  const angle = Math.atan2(tail.y - head.y, tail.x - head.x);
  const getBarb = (offset: number): MarkupPoint => ({
    x: head.x + headLength * Math.cos(angle + offset),
    y: head.y + headLength * Math.sin(angle + offset),
  });
  return (
    buildPolyline([tail, head]) +
    buildPolyline([getBarb(-ARROWHEAD_ANGLE), head, getBarb(ARROWHEAD_ANGLE)])
  );
}

function buildEllipse(start: MarkupPoint, end: MarkupPoint): string {
  const y = (start.y + end.y) / 2;
  const arc = `A${Math.abs(end.x - start.x) / 2} ${Math.abs(end.y - start.y) / 2} 0 0 0`;
  return `M${start.x} ${y}${arc} ${end.x} ${y}${arc} ${start.x} ${y}`;
}

/** Returns the SVG path of an arrow, circle or pen stroke, in the photo's pixels. */
export function buildShapePath(shape: MarkupShape, size: ImageSize): string {
  const points = shape.points.map(({x, y}) => ({
    x: x * size.width,
    y: y * size.height,
  }));
  const [start = {x: 0, y: 0}, end = start] = points;
  switch (shape.kind) {
    case 'arrow':
      return buildArrow(start, end, ARROWHEAD_LENGTH * getLongerSide(size));
    case 'circle':
      return buildEllipse(start, end);
    default:
      return buildPolyline(points);
  }
}

/** Returns the middle of a text's baseline, moved and shrunk to stay on the photo. */
export function computeTextLayout(
  {points, text = ''}: MarkupShape,
  size: ImageSize,
): TextLayout {
  const [center = {x: 0.5, y: 0.5}] = points;
  const relativeWidth = Math.max(1, text.length) * GLYPH_WIDTH;
  const fontSize = Math.min(
    FONT_SIZE * getLongerSide(size),
    size.width / relativeWidth,
  );
  const clampCoordinate = (
    fraction: number,
    length: number,
    margin: number,
  ): number => Math.min(Math.max(fraction * length, margin), length - margin);
  return {
    fontSize,
    x: clampCoordinate(center.x, size.width, (relativeWidth * fontSize) / 2),
    y: clampCoordinate(center.y, size.height, fontSize) + fontSize / 3,
  };
}
