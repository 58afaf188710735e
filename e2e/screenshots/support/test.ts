import path from 'node:path';
import type {Language} from '../../../src/types';
import {test as phoneTest} from '../../support/test';
import {checkAccessibility} from './accessibility';
import {captureScreenshots} from './screenshots';
import {Walk} from './Walk';

const INSPECTORS = {
  accessibility: checkAccessibility,
  screenshots: captureScreenshots,
};

export interface WalkOptions {
  language: Language;
  /** What happens on each screen of a walk. */
  inspection: keyof typeof INSPECTORS;
}

interface Fixtures {
  /** Opens a freshly installed app, and signs `user` in if one is given. */
  startWalk: (user?: {email: string; password?: string}) => Promise<Walk>;
}

export const test = phoneTest.extend<WalkOptions & Fixtures>({
  language: ['en', {option: true}],
  inspection: ['accessibility', {option: true}],
  startWalk: async (
    {openPhone, language, inspection},
    provideFixture,
    {file},
  ) => {
    const directory = path.join(language, path.basename(file, '.spec.ts'));
    await provideFixture(async user => {
      const phone = await openPhone(user);
      return new Walk(phone, language, (screenName, scrollTarget) =>
        INSPECTORS[inspection](
          phone,
          path.join(directory, screenName),
          scrollTarget,
        ),
      );
    });
  },
});
