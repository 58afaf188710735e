import type {Route} from '@playwright/test';
import {buildForm} from '../../src/forms/testing/buildForm';
import type {PushRequest} from '../../src/types';
import {createCompany, createFieldUser, publishForm} from '../support/accounts';
import {startVisit} from '../support/home';
import {test} from './support/test';
import type {Walk} from './support/Walk';

const FORM_TITLES = {en: 'Safety walk', es: 'Recorrido de seguridad'};
const QUESTIONS = {
  en: 'Ladders stand on firm ground',
  es: 'Las escaleras están sobre suelo firme',
};
const DEFINITION = buildForm(
  [
    {
      id: 'Ladders',
      labelEs: 'Escaleras',
      fields: [
        {
          id: 'footing',
          type: 'passFail',
          labelEn: QUESTIONS.en,
          labelEs: QUESTIONS.es,
          badWhen: {op: 'equals', value: 'fail'},
        },
      ],
    },
  ],
  {titleEn: FORM_TITLES.en, titleEs: FORM_TITLES.es},
);

async function fillFailedVisit({runner, texts, language}: Walk) {
  await runner.chooseAnswer(QUESTIONS[language], texts.runner.question.fail);
  await runner.takePhotos(QUESTIONS[language], 3);
  await runner.openNextPage();
}

/** The server refuses a visit only a week after the subscription's end, which a walk cannot reach. */
async function refuseOperations(route: Route) {
  const {operations}: PushRequest = route.request().postDataJSON();
  const results = operations.map(({id}) => ({
    id,
    outcome: 'refused',
    changeCounter: null,
    error: {
      code: 'subscriptionRequired',
      message: 'No entitlement covers startedAt.',
    },
  }));
  await route.fulfill({json: {results}});
}

test('a visit on its way to the office', async ({startWalk, language}) => {
  const company = await createCompany();
  await publishForm(company, DEFINITION);
  const walk = await startWalk(await createFieldUser(company, language));
  const {phone} = walk;
  const {common, runner, settings, syncStatus} = walk.texts;
  await phone.updateDevice({gps: 'denied'});
  await startVisit(phone, FORM_TITLES[language], {language});
  await fillFailedVisit(walk);
  await phone.updateDevice({isOnline: false});
  await walk.inspectScreen('review-location-denied', runner.location.denied);
  await walk.openScreen(
    runner.review.finish.visit,
    'submitted-offline',
    runner.submitted.waitingTitle,
  );
  await walk.openScreen(common.done, 'home-waiting', syncStatus.summary.safe);

  await walk.pressControl(settings.profile);
  await walk.visitOverlay(settings.signOut.action, 'sign-out-unsent');
  await walk.visitScreen(settings.storage, 'storage');
  await walk.goBack();
  await walk.openScreen(syncStatus.summary.safe, 'status-offline');

  // Every upload after the first stays pending.
  await phone.page.route('**/media', () => {});
  await phone.page.route('**/media', route => route.continue(), {times: 1});
  await phone.updateDevice({isOnline: true});
  await walk.inspectScreen(
    'status-photo-progress',
    syncStatus.photoProgress_other.replace('{{sentCount}}', '1'),
  );
  await phone.page.unrouteAll({behavior: 'ignoreErrors'});
  await phone.restartApp();
  await phone.openTab(common.tabs.More);
  await walk.openScreen(
    syncStatus.title,
    'status-sent',
    syncStatus.summary.allSent,
  );
});

test('a visit that the server refuses', async ({startWalk, language}) => {
  const company = await createCompany();
  await publishForm(company, DEFINITION);
  const walk = await startWalk(await createFieldUser(company, language));
  const {phone} = walk;
  const {common, runner} = walk.texts;
  await startVisit(phone, FORM_TITLES[language], {language});
  await fillFailedVisit(walk);
  await phone.page.route('**/sync/operations', refuseOperations);
  await walk.openScreen(
    runner.review.finish.visit,
    'submitted-refused',
    runner.submitted.failedTitle,
  );
  await walk.openScreen(runner.submitted.seeWhy, 'status-refused');

  await phone.page.unrouteAll();
  await walk.pressControl(common.retry);
  await walk.openScreen(
    common.back,
    'submitted-sent',
    runner.submitted.sentTitle,
  );
});
