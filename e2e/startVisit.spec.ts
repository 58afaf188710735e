import {buildDefinition} from '../src/testing/records';
import {
  addMember,
  createCompany,
  createFieldUser,
  createUser,
  publishForm,
  publishTemplate,
} from './support/accounts';
import {
  completeVisitSetup,
  continueDraft,
  getFormTile,
  getVisitCards,
  startVisit,
} from './support/home';
import {Runner} from './support/Runner';
import {expect, test} from './support/test';
import {listServerVisits} from './support/visits';

async function finishVisit(runner: Runner) {
  await runner.chooseAnswer('Guardrails', 'Pass');
  await runner.openNextPage();
  await runner.submitVisit();
}

test('acceptance 3: a field user without a subscription is offered the trial, and then the visit opens', async ({
  openPhone,
}) => {
  const company = await createCompany();
  await publishTemplate(company, 'vehicleCheck');
  const user = await createUser('Ana Ruiz');
  await addMember(company, user, 'field');
  const phone = await openPhone(user);
  await phone.updateDevice({billing: 'order'});

  await getFormTile(phone, 'Vehicle check').click();
  await expect(phone.getRole('heading', 'Subscription')).toBeVisible();
  await expect(phone.getText('14 days free. No card needed.')).toBeVisible();
  await phone.pressButton('Start free trial');

  await expect(phone.getRole('heading', 'Vehicle check')).toBeVisible();
  await expect(phone.getButton(/^Step 1 of/)).toBeVisible();
  expect((await user.client.getEntitlement()).data.plan).toBe('trial');
});

test('acceptance 10: a user in two companies picks one, and only its dashboard shows the visit', async ({
  openPhone,
}) => {
  const currentCompany = await createCompany('Sample Builders');
  const chosenCompany = await createCompany('Pisos Peña');
  await publishForm(currentCompany, buildDefinition());
  await publishForm(chosenCompany, buildDefinition({titleEn: 'Floor check'}));
  const user = await createFieldUser(currentCompany);
  await addMember(chosenCompany, user, 'field');
  const phone = await openPhone(user);
  await phone.pressButton(/^Sample Builders/);

  await getFormTile(phone, 'Safety walk').click();
  await expect(phone.getText('Which company is this visit for?')).toBeVisible();
  await phone.pressButton(/^Pisos Peña/);
  await phone.pressButton(/^Floor check/);
  await completeVisitSetup(phone, {workOrder: 'WO-1042'});
  await finishVisit(new Runner(phone));

  const chosenOffice = await openPhone(chosenCompany.admin);
  await chosenOffice.openTab('Dashboard');
  await expect(getVisitCards(chosenOffice, 'WO-1042')).toBeVisible();
  const otherOffice = await openPhone(currentCompany.admin);
  await otherOffice.openTab('Dashboard');
  await expect(otherOffice.getRole('heading', 'No visits yet')).toBeVisible();
  expect(await listServerVisits(currentCompany)).toEqual([]);
});

test('a customer and a site added without signal reach the server with the visit', async ({
  openPhone,
}) => {
  const company = await createCompany();
  await publishForm(
    company,
    buildDefinition({customerRequirement: 'customerAndSite'}),
  );
  const phone = await openPhone(await createFieldUser(company));
  await expect(getFormTile(phone, 'Safety walk')).toBeVisible();
  await phone.updateDevice({isOnline: false});

  await startVisit(phone, 'Safety walk', {
    customer: 'Oak Homes',
    site: 'Maple Court',
  });
  await phone.restartApp();
  await continueDraft(phone);
  await finishVisit(new Runner(phone));
  await phone.pressButton('Done');
  await expect(phone.getText('1 visit waiting to send')).toBeVisible();
  await phone.updateDevice({isOnline: true});

  await expect.poll(() => listServerVisits(company)).toHaveLength(1);
  const {data: page} = await company.admin.client.pullChanges(company.id);
  const [visit] = await listServerVisits(company);
  expect(page.customers).toMatchObject([
    {id: visit!.customerId, name: 'Oak Homes'},
  ]);
  expect(page.sites).toMatchObject([{id: visit!.siteId, name: 'Maple Court'}]);
});

test('after the trial has expired, a purchase opens the visit', async ({
  openPhone,
}) => {
  const company = await createCompany();
  await publishTemplate(company, 'vehicleCheck');
  const phone = await openPhone(await createFieldUser(company));
  await phone.page.evaluate(() => window.rondaDevice.expireSubscription());
  await phone.updateDevice({billing: 'grant'});
  await phone.restartApp();
  await expect(phone.getText('Your free trial has ended')).toBeVisible();

  await getFormTile(phone, 'Vehicle check').click();
  await phone.pressButton('Order monthly plan');

  await expect(phone.getButton(/^Step 1 of/)).toBeVisible();
});
