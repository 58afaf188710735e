import {AxiosError} from 'axios';
import {DownloadError, StorageFullError} from '../services';
import * as english from './en';
import * as spanish from './es';
import {getErrorKey} from './useErrorMessage';

/** Returns the interpolation variables of each key. A singular may spell out its count. */
function listVariables(
  resource: object | string,
  key = '',
): [string, Set<string>][] {
  if (typeof resource !== 'string') {
    return Object.entries(resource).flatMap(([name, child]) =>
      listVariables(child, `${key}.${name}`),
    );
  }
  const variables = new Set(resource.match(/{{\w+/g));
  if (key.endsWith('_one')) {
    variables.delete('{{count');
  }
  return [[key, variables]];
}

it('uses the same variables in both languages', () => {
  expect(Object.fromEntries(listVariables(spanish))).toEqual(
    Object.fromEntries(listVariables(english)),
  );
});

describe('without Intl.PluralRules, as on Hermes', () => {
  const {PluralRules} = Intl;
  beforeAll(() => {
    Object.assign(Intl, {PluralRules: undefined});
  });
  afterAll(() => {
    Object.assign(Intl, {PluralRules});
  });

  it.each([
    [0, '0 invitaciones'],
    [1, '1 invitación'],
    [2, '2 invitaciones'],
  ])('selects the plural form for %i', (count, expectedText) => {
    jest.isolateModules(() => {
      const {i18n} = require('./instance');

      expect(i18n.t('companies.invitation.count', {count, lng: 'es'})).toBe(
        expectedText,
      );
    });
  });
});

it.each([
  ['noConnection', new AxiosError('Network Error')],
  ['noConnection', new DownloadError('/media/1', null)],
  ['storageFull', new StorageFullError()],
  ['unexpected', new TypeError('x is undefined')],
  ['unexpected', undefined],
])('gives the error key %s for %s', (expectedKey, error) => {
  expect(getErrorKey(error)).toBe(expectedKey);
});
