import {randomUUID} from 'node:crypto';
import {buildAnswerKey} from '../../src/forms/answerKeys';
import {getFormTitle} from '../../src/forms/labels';
import {
  addMember,
  createCompany,
  createFieldUser,
  createUser,
  publishTemplate,
} from '../support/accounts';
import {chooseOrAddName, completeVisitSetup} from '../support/home';
import {createCustomerSite, submitVisit} from '../support/visits';
import {
  createLongNamedCompany,
  findField,
  LONG_NAMES,
} from './support/sampleData';
import {test} from './support/test';

test('a first day, and the subscription', async ({startWalk, language}) => {
  const company = await createCompany();
  const user = await createUser(LONG_NAMES.person, language);
  await addMember(company, user, 'field');
  const walk = await startWalk(user);
  const {phone} = walk;
  const {common, home, startVisit, subscription} = walk.texts;
  await walk.inspectScreen('home-empty', startVisit.forms.emptyTitle);

  await publishTemplate(company, 'vehicleCheck');
  await walk.openScreen(
    home.forms.start,
    'subscription-offer',
    subscription.trialTerms,
  );
  await walk.pressControl(subscription.startTrial);
  await walk.pressControl(common.close);
  await phone.openTab(common.tabs.More);
  await walk.pressControl(subscription.title);
  await phone.updateDevice({billing: 'refuse'});
  await walk.openScreen(
    subscription.plans.monthly.order,
    'subscription-refused',
    subscription.refused,
  );
  await phone.updateDevice({billing: 'order'});
  await walk.openScreen(
    subscription.plans.monthly.order,
    'subscription-ordered',
    subscription.order.title,
  );

  await phone.page.evaluate(() => window.rondaDevice.expireSubscription());
  await phone.restartApp();
  await walk.inspectScreen('home-trial-ended', subscription.expired.trialTitle);
  await phone.updateDevice({isOnline: false});
  await walk.openScreen(home.forms.start, 'subscription-offline');
});

test('the start of a visit, with two companies and long names', async ({
  startWalk,
  language,
}) => {
  const company = await createLongNamedCompany(language);
  const form = await publishTemplate(company, 'dailyJobLog');
  const user = await createFieldUser(company, language);
  const otherCompany = await createCompany();
  await publishTemplate(otherCompany, 'qualityInspection');
  await publishTemplate(otherCompany, 'safetyWalk');
  await addMember(otherCompany, user, 'field');
  await submitVisit(
    user,
    company,
    form,
    await createCustomerSite(company, LONG_NAMES.customer, LONG_NAMES.site),
  );
  const walk = await startWalk(user);
  const {common, home, startVisit} = walk.texts;
  const formTitle = getFormTitle(form.definition, language);

  await walk.pressControl(company.name);
  await walk.openScreen(
    home.forms.start,
    'choose-company',
    startVisit.company.question,
  );
  await walk.openScreen(company.name, 'setup', formTitle);
  await walk.openScreen(
    startVisit.start,
    'setup-errors',
    startVisit.customer.required,
  );
  await walk.pressControl(common.customer);
  await walk.phone.getRole('searchbox').fill('Lakeside');
  await walk.inspectScreen('choose-customer');
  await walk.openScreen(LONG_NAMES.customer, 'setup-customer');
  await completeVisitSetup(walk.phone, {
    site: LONG_NAMES.site,
    workOrder: 'WO-2027-001042',
    language,
  });
  await walk.inspectScreen('runner-long-names');
  await walk.pressControl(common.today);
  await walk.openScreen(common.close, 'home-long-names', common.continue);
  await walk.visitOverlay(home.drafts.discard, 'discard-draft');
  await walk.pressControl(home.forms.start);
  await walk.openScreen(otherCompany.name, 'choose-form');
});

test('a return to a customer with a next step', async ({
  startWalk,
  language,
}) => {
  const company = await createCompany();
  const form = await publishTemplate(company, 'customerVisit');
  const user = await createFieldUser(company, language);
  const person = {id: randomUUID(), stepId: 'people', number: 1};
  await submitVisit(user, company, form, {
    ...(await createCustomerSite(company, LONG_NAMES.customer, 'Building C')),
    content: {
      instances: [person],
      lastInstanceNumbers: {people: 1},
      answers: {
        metAnyone: {value: 'yes'},
        [buildAnswerKey('personName', person.id)]: {value: LONG_NAMES.person},
        hasComplaint: {value: 'yes'},
        hasNextStep: {value: 'yes'},
        nextStep: {value: 'samples'},
        nextStepDate: {value: '2026-03-02'},
      },
    },
  });
  const walk = await startWalk(user);
  const {common, customers, followUps, home, startVisit} = walk.texts;
  await walk.inspectScreen('home-next-steps', home.nextSteps);
  await walk.visitScreen(
    LONG_NAMES.customer,
    'customer-next-step',
    customers.nextStep.title,
  );

  await walk.openScreen(
    home.forms.start,
    'setup-last-visit',
    startVisit.lastVisit.action,
  );
  await chooseOrAddName(walk.phone, 'customer', LONG_NAMES.customer, language);
  await walk.visitOverlay(common.site, 'choose-site');
  await chooseOrAddName(walk.phone, 'site', 'Building C', language);
  await walk.inspectScreenAt('setup-open-work', followUps.openAtSite_one);
  await walk.openScreen(followUps.openAtSite_one, 'site-follow-ups');
});

test('several visits in progress', async ({startWalk, language}) => {
  const company = await createCompany();
  const form = await publishTemplate(company, 'vehicleCheck');
  const walk = await startWalk(await createFieldUser(company, language));
  const {common, home} = walk.texts;
  for (const unit of ['Van 12', 'Flatbed 3']) {
    await walk.pressControl(home.forms.start);
    await walk.runner.enterValue(findField(form, 'unit'), unit);
    await walk.pressControl(common.close);
  }
  await walk.inspectScreen('home-drafts', home.drafts.others);
});
