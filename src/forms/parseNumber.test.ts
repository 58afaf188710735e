import fc from 'fast-check';
import {formatNumber} from './formatNumber';
import {parseNumber} from './parseNumber';

const SQUARE_FEET = {unitLabels: ['sq ft', 'pies²']};
const PITCH = {unitLabels: ['/12']};
const TREAD = {unitLabels: ['/32 in', '/32 pulg']};

describe('parseNumber', () => {
  it.each([
    ['0', {}, 0],
    ['4,5', {}, 4.5],
    ['4.5', {decimalSeparator: ','}, 4.5],
    ['12,75', {}, 12.75],
    ['0,125', {}, 0.125],
    ['1,250', {}, 1250],
    ['1.250', {}, 1.25],
    ['1,250.5', {}, 1250.5],
    ['1.250,5', {}, 1250.5],
    ['1.250.000', {}, 1_250_000],
    ['6½', {}, 6.5],
    ['6 1/2', {}, 6.5],
    ['-5', {}, -5],
    ['−5 °F', {unitLabels: ['°F']}, -5],
    ['120 sf', SQUARE_FEET, 120],
    ['120 ft²', SQUARE_FEET, 120],
    ['120 pies cuadrados', SQUARE_FEET, 120],
    ['6/12', PITCH, 6],
    ['6:12', PITCH, 6],
    ['4', TREAD, 4],
    ['4/32', TREAD, 4],
  ])('reads %s with %j as %d', (text, options, value) => {
    expect(parseNumber(text, options)).toEqual({status: 'ok', value});
  });

  it.each([
    ['1,250', {decimalSeparator: ','}, [1.25, 1250]],
    ['1.250', {decimalSeparator: ','}, [1.25, 1250]],
    ['1.250', {isInteger: true}, [1.25, 1250]],
    ['61/2', {}, [6.5, 30.5]],
    ['1/8', TREAD, [4, 0.125]],
  ])('offers the readings of %s with %j', (text, options, candidates) => {
    expect(parseNumber(text, options)).toEqual({
      status: 'ambiguous',
      candidates,
    });
  });

  it.each([
    '',
    ' ',
    '-',
    '.',
    'abc',
    '1/0',
    '1e3',
    '1.2.3',
    '12 6',
    '0x10',
    '120 sf',
    '1234567890123456',
  ])('refuses "%s"', text => {
    expect(parseNumber(text)).toEqual({status: 'invalid'});
  });

  it('reads back any formatted number', () => {
    fc.assert(
      fc.property(fc.integer(), hundredths => {
        const value = hundredths / 100;

        expect(parseNumber(formatNumber(value))).toEqual({status: 'ok', value});
      }),
      {seed: 20270108, numRuns: 1000},
    );
  });
});
