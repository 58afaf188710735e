import {buildSearchText} from '../searchText';
import {findMatchingRows, findSimilarRows} from './nameMatches';

function buildRow(name: string, details: string | null = null) {
  return {
    id: name,
    mergedIntoId: null,
    searchText: buildSearchText(name, details),
  };
}

it.each([
  ['pisos pena', 'Pisos Peña'],
  ['Oak Holmes', 'Oak Homes'],
  ['Oak Holmes', 'Oak Homes, LLC'],
  ['Oak Homes Inc.', 'Oak Homes'],
  ['The Oak Homes', 'Oak Homes'],
  ['D.R. Horton', 'DR Horton'],
  ['kb', 'K.B.'],
])('finds %s similar to %s', (typedName, storedName) => {
  expect(findSimilarRows([buildRow(storedName)], typedName)).toHaveLength(1);
});

it.each([
  ['Elm Homes', 'Oak Homes'],
  ['Lot 14', 'Lot 18'],
  ['ABC', 'ABD'],
  ['', 'Oak Homes'],
])('does not find "%s" similar to %s', (typedName, storedName) => {
  expect(findSimilarRows([buildRow(storedName)], typedName)).toEqual([]);
});

it('lists literal matches before similar names', () => {
  const rows = [
    buildRow('Marta Tile'),
    buildRow('Oak Homes', 'Marty Lee'),
    buildRow('Peña Group'),
  ];

  const matches = findMatchingRows(rows, 'marty');

  expect(matches.map(row => row.id)).toEqual(['Oak Homes', 'Marta Tile']);
});
