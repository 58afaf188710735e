import {
  applyOperation,
  createCompany,
  createUser,
  publishTemplate,
} from './support/accounts';
import {fillVisit} from './support/fillVisit';
import {getFormTile} from './support/home';
import {waitForMail} from './support/mailbox';
import {approveJoinRequest, readJoinCode} from './support/members';
import {getCompanySwitcher, openMoreRow} from './support/navigation';
import {
  createCompanyWithCrew,
  FORM_TITLE,
  getFeedCards,
  openReview,
} from './support/office';
import type {Phone} from './support/Phone';
import {Runner} from './support/Runner';
import {expect, test} from './support/test';
import {
  createCustomerSite,
  listServerVisits,
  submitVisit,
} from './support/visits';

/** Returns everything that the phone's databases have saved, as JSON. */
function readStoredData(phone: Phone) {
  return phone.page.evaluate(async () => {
    await window.rondaDevice.saveDatabases();
    const awaitRequest = <Result>(request: IDBRequest<Result>) =>
      new Promise<Result>(resolve => {
        request.onsuccess = () => resolve(request.result);
      });
    const contents = [];
    for (const {name} of await indexedDB.databases()) {
      const database = await awaitRequest(indexedDB.open(name!));
      for (const storeName of Array.from(database.objectStoreNames)) {
        contents.push(
          await awaitRequest(
            database.transaction(storeName).objectStore(storeName).getAll(),
          ),
        );
      }
      database.close();
    }
    return JSON.stringify(contents);
  });
}

test('acceptance 12: the visits of a removed member stay on the dashboard', async ({
  openPhone,
}) => {
  const {company, form, fieldUser} = await createCompanyWithCrew();
  await submitVisit(fieldUser, company, form);
  const phone = await openPhone(company.admin);

  await openMoreRow(phone, 'Members');
  await phone.pressButton(/^Ana Ruiz/);
  await phone.pressButton('Remove from company');
  await phone.pressButton('Remove');
  await expect
    .poll(async () => (await fieldUser.client.getAccount()).data.memberships)
    .toMatchObject([{status: 'removed'}]);
  await phone.restartApp();

  await expect(getFeedCards(phone)).toContainText('Ana Ruiz');
});

test('a one-person company logs a visit', async ({openPhone}) => {
  const company = await createCompany();
  const {definition} = await publishTemplate(company, 'vehicleCheck');
  const phone = await openPhone(company.admin);
  const runner = new Runner(phone);

  await phone.pressButton('I log visits myself');
  await phone.openTab('Home');
  await getFormTile(phone, definition.titleEn).click();
  await phone.pressButton('Start free trial');
  await fillVisit(runner, definition);
  await runner.submitVisit();

  await expect(phone.getText('Visit sent')).toBeVisible();
  expect(await listServerVisits(company)).toMatchObject([
    {userId: company.admin.id, flags: []},
  ]);
});

test('a member removed while offline delivers a finished visit, then holds no data of the company', async ({
  openPhone,
}) => {
  const {company, fieldUser} = await createCompanyWithCrew();
  await createCustomerSite(company, 'Oak Homes', 'Maple Court');
  const [membership] = (await fieldUser.client.getAccount()).data.memberships;
  const phone = await openPhone(fieldUser);
  const runner = await openReview(phone, 'Pass');
  await phone.updateDevice({isOnline: false});
  await runner.submitVisit();
  expect(await readStoredData(phone)).toContain('Oak Homes');

  await applyOperation(company.admin, company, 'member.remove', {
    membershipId: membership!.id,
  });
  await phone.updateDevice({isOnline: true});

  await expect(phone.getText('Welcome, Ana')).toBeVisible();
  await expect
    .poll(() => listServerVisits(company))
    .toMatchObject([{userId: fieldUser.id, flags: ['accessEnded']}]);
  const [visit] = await listServerVisits(company);
  const companyData = new RegExp(
    `Oak Homes|Maple Court|Morgan Hale|${FORM_TITLE}|${visit!.id}`,
    'g',
  );
  await expect
    .poll(async () => (await readStoredData(phone)).match(companyData))
    .toBeNull();
});

test('an admin replaces the join code and approves a request made with the new one', async ({
  openPhone,
}) => {
  const company = await createCompany();
  const user = await createUser('Luis Mora');
  const phone = await openPhone(company.admin);

  await openMoreRow(phone, 'Members');
  await phone.pressButton('Replace');
  await phone.pressButton('Replace code');
  await phone.pressButton('Back');
  const joinCode = await readJoinCode(phone);
  await user.client.requestToJoin({joinCode});
  await approveJoinRequest(phone, 'Luis Mora');

  expect(joinCode.replace(' ', '')).not.toBe(company.joinCode);
  await waitForMail(user.email, /Sample Builders/);
  expect((await user.client.getAccount()).data.memberships).toMatchObject([
    {status: 'active', role: 'field'},
  ]);
});

test('an admin renames the company and uploads its logo', async ({
  openPhone,
}) => {
  const {id, admin} = await createCompany();
  const phone = await openPhone(admin);

  await openMoreRow(phone, 'Company settings');
  await phone.getField('Company name').fill('Hale Floors');
  const buffer = await phone.getField('Company name').screenshot();
  const upload = phone.page.waitForResponse('**/media');
  await phone.pickFiles('Add logo', {
    name: 'logo.png',
    mimeType: 'image/png',
    buffer,
  });
  await expect(phone.getButton('Change logo')).toBeVisible();
  await phone.pressButton('Save');

  await expect(getCompanySwitcher(phone)).toContainText('Hale Floors');
  expect((await upload).ok()).toBe(true);
  expect(
    (await admin.client.pullChanges(id)).data.company?.logoMediaId,
  ).toEqual(expect.any(String));
});
