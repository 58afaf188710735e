import {
  createCompany,
  createFieldUser,
  publishTemplate,
} from './support/accounts';
import {getVisitCards} from './support/home';
import {expect, test} from './support/test';
import {createCustomerSite, submitVisit} from './support/visits';

test('acceptance 8: a search for a work order lists only its visits, also offline', async ({
  openPhone,
}) => {
  const company = await createCompany();
  const form = await publishTemplate(company, 'safetyWalk');
  const user = await createFieldUser(company);
  const customerSite = await createCustomerSite(
    company,
    'Pisos Peña',
    'Lot 18',
  );
  for (const workOrder of ['WO-1042', 'WO-1038', 'WO-1042', null]) {
    await submitVisit(user, company, form, {...customerSite, workOrder});
  }
  const phone = await openPhone(user);
  const visitCards = getVisitCards(phone, 'Lot 18');

  async function expectSearchResults() {
    await phone.pressButton('Search visits');
    await phone.getField('Search visits').fill('pena');
    await expect(phone.getText('4 visits')).toBeVisible();
    await phone.getField('Search visits').fill('WO-1042');
    await expect(visitCards).toHaveText([/WO-1042/, /WO-1042/]);
  }

  await expectSearchResults();
  await phone.updateDevice({isOnline: false});
  await phone.restartApp();
  await expectSearchResults();
});
