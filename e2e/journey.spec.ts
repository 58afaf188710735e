import {PASSWORD, signInUser} from './support/accounts';
import {fillVisit} from './support/fillVisit';
import {FormBuilder, listServerVersions} from './support/FormBuilder';
import {
  completeVisitSetup,
  continueDraft,
  getFormTile,
  getVisitCards,
} from './support/home';
import {approveJoinRequest, readJoinCode} from './support/members';
import {getCompanySwitcher, openMoreRow} from './support/navigation';
import {
  createCompanyWithCrew,
  getFeedCards,
  openReview,
} from './support/office';
import {createFirstCompany, signUp} from './support/onboarding';
import {Runner} from './support/Runner';
import {getStack} from './support/stack';
import {expect, test} from './support/test';
import {listServerVisits} from './support/visits';

async function fetchCompany(adminEmail: string) {
  const admin = await signInUser(adminEmail);
  const {companyId} = (await admin.client.getAccount()).data.memberships[0]!;
  const {company} = (await admin.client.pullChanges(companyId)).data;
  return {
    id: companyId,
    name: company!.name,
    joinCode: company!.joinCode!,
    admin,
  };
}

test('a visit logged with no signal arrives on the open dashboard of a new company', async ({
  openPhone,
}) => {
  test.slow();
  const officePhone = await openPhone();
  const crewPhone = await openPhone();
  const runner = new Runner(crewPhone);

  const company =
    await test.step('the admin creates a company and publishes the safety walk', async () => {
      const email = await signUp(officePhone, 'Morgan Hale');
      await createFirstCompany(officePhone, 'Sample Builders');
      const builder = new FormBuilder(officePhone);
      await builder.startFromTemplate('Safety walk');
      await builder.publishVersion(1);
      await officePhone.pressButton('Back');
      await officePhone.openTab('Dashboard');
      return fetchCompany(email);
    });

  await test.step('a second person joins as field crew and starts the trial', async () => {
    await signUp(crewPhone, 'Ana Ruiz');
    await crewPhone.pressButton(/^Ask to join/);
    await crewPhone
      .getField('Company code')
      .fill(await readJoinCode(officePhone));
    await crewPhone.pressButton('Send request');
    await expect(crewPhone.getText('Waiting for approval')).toBeVisible();
    await approveJoinRequest(officePhone, 'Ana Ruiz');
    await expect(getCompanySwitcher(crewPhone)).toHaveAccessibleName(
      /^Sample Builders, Field crew/,
    );
    await crewPhone.updateDevice({billing: 'order'});
    await openMoreRow(crewPhone, 'Subscription');
    await crewPhone.pressButton('Start free trial');
    await expect(crewPhone.getButton('Start free trial')).toBeHidden();
    await crewPhone.openTab('Home');
    await expect(getFormTile(crewPhone, 'Safety walk')).toBeVisible();
  });

  await test.step('she logs a visit with no signal, and closes the app before Review', async () => {
    const [formVersion] = await listServerVersions(company);
    await crewPhone.updateDevice({isOnline: false});
    await getFormTile(crewPhone, 'Safety walk').click();
    await completeVisitSetup(crewPhone, {
      customer: 'Oak Homes',
      site: 'Maple Court',
    });
    await fillVisit(runner, formVersion!.definition);
    await crewPhone.pressButton('Back');
    await expect(crewPhone.getRole('heading', 'Wrap up')).toBeVisible();
    await crewPhone.restartApp();
    await continueDraft(crewPhone);
    await expect(crewPhone.getRole('heading', 'Wrap up')).toBeVisible();
    await runner.openNextPage();
    await runner.submitVisit();
    await expect(crewPhone.getText('Waiting to send')).toBeVisible();
    await expect(officePhone.getText('No visits yet')).toBeVisible();
  });

  await test.step('signal returns, and the visit appears by itself', async () => {
    await crewPhone.updateDevice({isOnline: true});
    await expect(getVisitCards(officePhone, 'Safety walk')).toContainText(
      /Ana Ruiz.*Oak Homes.*Maple Court/,
    );
    await expect(crewPhone.getText('Visit sent')).toBeVisible();
  });
});

test('a lost response leaves exactly one visit', async ({openPhone}) => {
  const {company, fieldUser} = await createCompanyWithCrew();
  const phone = await openPhone(fieldUser);
  const runner = await openReview(phone, 'Pass');
  const statusCodes: number[] = [];
  await phone.page.route('**/sync/operations', async route => {
    const response = await route.fetch();
    statusCodes.push(response.status());
    await (statusCodes.length === 1
      ? route.abort('connectionreset')
      : route.fulfill({response}));
  });

  await runner.submitVisit();

  await expect(phone.getText('Visit sent')).toBeVisible();
  expect(statusCodes).toEqual([200, 200]);
  expect(await listServerVisits(company)).toMatchObject([{revision: 1}]);
});

test('a double tap on Submit leaves exactly one visit', async ({openPhone}) => {
  const {company, fieldUser} = await createCompanyWithCrew();
  const phone = await openPhone(fieldUser);
  const runner = await openReview(phone, 'Pass');
  const submitButton = phone.getButton(runner.texts.runner.review.finish.visit);
  await submitButton.click({trial: true});

  // Both presses land before React can disable the button.
  await submitButton.evaluate((button: HTMLElement) => {
    button.click();
    button.click();
  });

  await expect(phone.getText('Visit sent')).toBeVisible();
  expect(await listServerVisits(company)).toMatchObject([{revision: 1}]);
});

test('an expired token leaves exactly one visit, sent after sign-in', async ({
  openPhone,
  request,
}) => {
  const {company, fieldUser} = await createCompanyWithCrew();
  const phone = await openPhone(fieldUser);
  const runner = await openReview(phone, 'Pass');
  await phone.updateDevice({isOnline: false});
  await runner.submitVisit();
  await phone.pressButton('Done');
  const [, token] = (await phone.getDeviceState()).token!.split(' ');

  await request.post(`${getStack().apiUrl}/dev/sessions/expire`, {
    headers: {Authorization: `Bearer ${token}`},
    failOnStatusCode: true,
  });
  await phone.updateDevice({isOnline: true});
  await phone.getField('Password').fill(PASSWORD);
  expect(await listServerVisits(company)).toEqual([]);
  await phone.pressButton('Sign in');

  await phone.openTab('Visits');
  await expect(getFeedCards(phone)).not.toContainText('Waiting to send');
  expect(await listServerVisits(company)).toMatchObject([{revision: 1}]);
});
