import {computeTextLayout} from '../../components/photos/markupGeometry';
import type {MarkupShape} from '../../types';
import {extendShape, isShapeVisible, toFraction} from './markupShapes';

function drawShape(kind: MarkupShape['kind'], xValues: number[]) {
  const shape: MarkupShape = {kind, color: 'red', points: [{x: 0, y: 0}]};
  return xValues.map(x => ({x, y: 0})).reduce(extendShape, shape);
}

it('keeps only the tail and the head of an arrow', () => {
  expect(drawShape('arrow', [0.2, 0.9, 0.5]).points).toEqual([
    {x: 0, y: 0},
    {x: 0.5, y: 0},
  ]);
});

it('keeps an endless pen stroke within the 500 points that the server accepts', () => {
  const xValues = Array.from({length: 5000}, (_, index) => (index % 50) / 50);

  const {points} = drawShape('pen', xValues);

  expect(points.length).toBeLessThanOrEqual(500);
  expect(points.at(-1)).toEqual({x: 0.98, y: 0});
});

it('keeps a finger that leaves the photo on its edge', () => {
  expect([toFraction(-40, 300), toFraction(900, 300)]).toEqual([0, 1]);
});

it('ignores an accidental tap', () => {
  expect(isShapeVisible(drawShape('circle', [0.005]))).toBe(false);
});

it('shrinks and centers a text that is wider than the photo', () => {
  const shape = {...drawShape('text', []), text: 'x'.repeat(60)};

  const {x, fontSize} = computeTextLayout(shape, {width: 1500, height: 2000});

  expect(x).toBeCloseTo(750);
  expect(fontSize).toBeLessThan(50);
});
