import {applyTapeKey} from './tapeKeys';

it.each([
  ['12′', {kind: 'digit', text: '6'}, '12′ 6'],
  ['12′ 6', {kind: 'fraction', text: '½'}, '12′ 6½″'],
  ['6″', {kind: 'fraction', text: '3/8'}, '6 3/8″'],
  ['6 3/8″', {kind: 'fraction', text: '¼'}, '6¼″'],
  ['12′', {kind: 'fraction', text: '½'}, '12′ ½″'],
  ['', {kind: 'fraction', text: '11/16'}, '11/16″'],
  ['12½″', {kind: 'unit', unit: 'ft'}, '12½′'],
  ['350 m', {kind: 'unit', unit: 'cm'}, '350 cm'],
  ['', {kind: 'unit', unit: 'ft'}, ''],
  ['350 cm', {kind: 'backspace'}, '350'],
  ['6 11/16', {kind: 'backspace'}, '6'],
  ['12′ 6', {kind: 'backspace'}, '12′'],
] as const)('turns "%s" and %j into "%s"', (text, key, expected) => {
  expect(applyTapeKey(text, key, false)).toBe(expected);
});

it('starts a new length when a digit follows a finished one', () => {
  expect(applyTapeKey('12′ 6″', {kind: 'digit', text: '9'}, true)).toBe('9');
});
