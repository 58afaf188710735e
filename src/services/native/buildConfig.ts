import {RONDA_API_URL} from '@env';
import {version} from '../../../package.json';
import type {BuildConfig} from '../system';

/** Only debug builds use it: metro.config.js refuses a release without an address. */
const DEVELOPMENT_API_URL = 'http://localhost:8000';

export const buildConfig: BuildConfig = {
  apiUrl: (RONDA_API_URL ?? DEVELOPMENT_API_URL).replace(/\/+$/, ''),
  appVersion: version,
};
