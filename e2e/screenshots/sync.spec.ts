import {buildForm} from '../../src/forms/testing/buildForm';
import {
  addMember,
  createCompany,
  createFieldUser,
  publishForm,
  publishTemplate,
} from '../support/accounts';
import {startVisit} from '../support/home';
import {createCustomerSite} from '../support/visits';
import {
  refuseOperations,
  stallRequests,
  stopInterception,
} from './support/interception';
import {createLongNamedCompany} from './support/sampleData';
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
  await walk.visitScreen(settings.deleteAccount.title, 'delete-account-unsent');
  await walk.visitScreen(settings.storage, 'storage');
  await walk.goBack();
  await walk.openScreen(syncStatus.summary.safe, 'status-offline');

  // Every upload after the first stays pending.
  await stallRequests(phone, /\/media$/);
  await phone.page.route('**/media', route => route.continue(), {times: 1});
  await phone.updateDevice({isOnline: true});
  await walk.inspectScreen(
    'status-photo-progress',
    syncStatus.photoProgress_other.replace('{{sentCount}}', '1'),
  );
  await stopInterception(phone);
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
  // The server refuses a visit only a week after the subscription's end.
  await refuseOperations(phone, 'subscriptionRequired');
  await walk.openScreen(
    runner.review.finish.visit,
    'submitted-refused',
    runner.submitted.failedTitle,
  );
  await walk.openScreen(runner.submitted.seeWhy, 'status-refused');

  await stopInterception(phone);
  await walk.pressControl(common.retry);
  await walk.openScreen(
    common.back,
    'submitted-sent',
    runner.submitted.sentTitle,
  );
});

test('a visit for another company, while the server is down', async ({
  startWalk,
  language,
}) => {
  const company = await createCompany();
  const otherCompany = await createLongNamedCompany(language);
  await publishTemplate(company, 'vehicleCheck');
  await publishForm(otherCompany, DEFINITION);
  const user = await createFieldUser(company, language);
  await addMember(otherCompany, user, 'field');
  const walk = await startWalk(user);
  const {phone} = walk;
  const {common, home, runner, syncStatus} = walk.texts;
  await walk.pressControl(company.name);
  await walk.pressControl(home.forms.start);
  await walk.pressControl(otherCompany.name);
  await walk.pressControl(FORM_TITLES[language]);
  await walk.runner.chooseAnswer(QUESTIONS[language], runner.question.pass);
  await walk.runner.openNextPage();
  await walk.inspectScreen('review-complete', runner.review.ready);
  await phone.page.route('**/sync/operations', route =>
    route.fulfill({status: 503}),
  );
  await walk.openScreen(
    runner.review.finish.visit,
    'submitted-other-company',
    runner.submitted.otherCompany,
  );
  await walk.pressControl(common.done);
  await walk.openScreen(syncStatus.summary.safe, 'status-server-down');
});

test('a change that the server refuses', async ({startWalk, language}) => {
  const company = await createCompany();
  await createCustomerSite(company, 'Oak Homes', 'Maple Court');
  const walk = await startWalk(await createFieldUser(company, language));
  const {phone} = walk;
  const {common, customers, home, syncStatus} = walk.texts;
  await refuseOperations(phone, 'forbidden');
  await phone.openTab(common.tabs.Customers);
  await walk.pressControl('Oak Homes');
  await walk.pressControl(customers.edit);
  await phone.getField(customers.fields.contactName).fill('Pat Rivera');
  await walk.pressControl(common.save);
  await walk.waitForText(customers.sites.title);
  await walk.goBack();
  await walk.inspectTab('Home', 'home-refused', home.needsAttention_one);
  await walk.openScreen(home.needsAttention_one, 'status-refused-change');
  await walk.openScreen(syncStatus.discard.action, 'discard-change');
});
