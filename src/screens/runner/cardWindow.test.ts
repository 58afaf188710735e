import {buildCardSlots, findCardIndex, getWindowStart} from './cardWindow';

const GAP = 10;
const HEIGHTS = [100, 200, 300, 400, 500];

it.each([
  [3, 100, 0],
  [50, 100, 43],
  [99, 100, 80],
  [15, 18, 0],
])(
  'at card %i of %i, starts the window at %i',
  (visibleIndex, cardCount, expectedIndex) => {
    expect(getWindowStart(visibleIndex, cardCount)).toBe(expectedIndex);
  },
);

it.each([
  [-40, 0],
  [109, 0],
  [110, 1],
  [9000, 5],
])('at offset %i, finds card %i', (offset, expectedIndex) => {
  expect(findCardIndex(HEIGHTS, GAP, offset)).toBe(expectedIndex);
});

it('gives a spacer the height of its cards and of the gaps between them', () => {
  expect(buildCardSlots(HEIGHTS, GAP, [2, 3])).toEqual([
    {index: 0, spacerHeight: 310},
    {index: 2, spacerHeight: null},
    {index: 3, spacerHeight: null},
    {index: 4, spacerHeight: 500},
  ]);
});

it('puts a spacer between mounted cards that are apart', () => {
  expect(buildCardSlots(HEIGHTS, GAP, [0, 4])).toEqual([
    {index: 0, spacerHeight: null},
    {index: 1, spacerHeight: 920},
    {index: 4, spacerHeight: null},
  ]);
});
