import type {AnswerValue} from '../src/types';
import {fillVisit} from './support/fillVisit';
import {startOfflineVisit, submitAndReconnect} from './support/templateVisit';
import {expect, test} from './support/test';

/** The answers that lead each template through its conditional steps. */
const VALUES_BY_TEMPLATE: Record<string, Record<string, AnswerValue>> = {
  qualityInspection: {stage: 'final'},
  punchList: {itemStatus: 'fixed'},
  safetyWalk: {work: ['ladders', 'excavation']},
  dailyJobLog: {siteActivity: ['deliveries']},
  vehicleCheck: {isTowing: 'yes'},
  customerVisit: {hasNextStep: 'yes'},
  measure: {trades: ['flooring', 'windows'], purpose: 'final'},
};

for (const [templateKey, values] of Object.entries(VALUES_BY_TEMPLATE)) {
  for (const language of ['en', 'es'] as const) {
    test(`${templateKey} is filled in and submitted offline in ${language}`, async ({
      openPhone,
    }) => {
      const {runner, definition, company} = await startOfflineVisit(
        openPhone,
        templateKey,
        language,
      );

      await fillVisit(runner, definition, {values});
      const visit = await submitAndReconnect(runner, company);

      expect(visit).toMatchObject({flags: [], badResultCount: 0});
    });
  }
}
