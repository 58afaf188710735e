import {createFieldUser, publishTemplate} from '../support/accounts';
import {createCustomerSite, submitVisit} from '../support/visits';
import {
  buildCsvFile,
  createLongNamedCompany,
  LONG_NAMES,
} from './support/sampleData';
import {test} from './support/test';

test('customers, their import and search', async ({startWalk, language}) => {
  const company = await createLongNamedCompany(language);
  await createCustomerSite(company, 'Oak Homes', 'Maple Court');
  const subject = await createCustomerSite(
    company,
    LONG_NAMES.customer,
    LONG_NAMES.site,
  );
  await submitVisit(
    await createFieldUser(company),
    company,
    await publishTemplate(company, 'qualityInspection'),
    subject,
  );
  const walk = await startWalk(company.admin);
  const {phone} = walk;
  const {common, customerImport, customers, search} = walk.texts;

  await walk.openScreen(search.title, 'search-empty', search.emptyTitle);
  await phone.getRole('searchbox').fill('lakeside');
  await walk.inspectScreen('search-results', LONG_NAMES.site);
  await phone.getRole('searchbox').press('Enter');
  await phone.getRole('searchbox').clear();
  await walk.inspectScreen('search-recent', search.recent);
  await walk.pressControl(common.site, 'checkbox');
  await phone.getRole('searchbox').fill('quarry');
  await walk.inspectScreen('search-no-matches', common.list.noMatchesTitle);
  await walk.goBack();

  await walk.inspectTab('Customers', 'list', LONG_NAMES.customer);
  await walk.pressControl(LONG_NAMES.customer);
  await walk.openScreen(common.moreOptions, 'menu');
  await walk.pressControl(customers.edit);
  await phone.getField(customers.fields.contactName).fill(LONG_NAMES.person);
  await phone.getField(customers.fields.phone).fill('(512) 555-0156');
  await phone.getField(customers.fields.email).fill(LONG_NAMES.email);
  await walk.inspectScreen('edit');
  await walk.openScreen(common.save, 'detail', customers.sites.title);
  await walk.visitScreen(LONG_NAMES.site, 'site');
  await walk.pressControl(common.moreOptions);
  await walk.openScreen(
    customers.merge.customer.action,
    'merge',
    customers.merge.customer.choose,
  );
  await walk.openScreen(
    'Oak Homes',
    'merge-confirm',
    customers.merge.confirmTitle,
  );

  await phone.restartApp();
  await phone.openTab(common.tabs.Customers);
  await walk.openScreen(customerImport.title, 'import');
  await walk.chooseFile(
    customerImport.chooseFile,
    buildCsvFile(['Customer,Site', 'Peña, Inc,Lot 2', ',Lot 3']),
  );
  await walk.inspectScreen('import-errors', customerImport.errorsTitle);
  await walk.chooseFile(
    customerImport.chooseAnother,
    buildCsvFile(['Customer,Site,Balance', 'Peña Group,Lot 2,120']),
  );
  await walk.inspectScreen('import-summary', customerImport.newCustomers);
});

test('a customer and a site that are added twice', async ({
  startWalk,
  language,
}) => {
  const company = await createLongNamedCompany(language);
  await createCustomerSite(company, 'Oak Homes', 'Maple Court');
  const walk = await startWalk(company.admin);
  const {phone} = walk;
  const {common, customers} = walk.texts;
  await phone.openTab(common.tabs.Customers);
  await walk.pressControl(customers.add);
  await phone.getField(customers.fields.name).fill('Oak Home');
  await walk.inspectScreen('add-similar', customers.picker.nearMatches);
  await walk.openScreen(
    'Oak Homes',
    'detail-empty',
    customers.visits.emptyTitle,
  );

  await walk.pressControl(customers.sites.add);
  await phone.getField(customers.fields.siteName).fill('Maple Ct');
  await phone.updateDevice({gps: 'denied'});
  await walk.pressControl(customers.location.useCurrent);
  await walk.inspectScreenAt(
    'add-site-location-denied',
    customers.location.unavailable,
  );
  await walk.pressControl(common.save);
  await walk.pressControl('Maple Ct');
  await walk.openScreen(customers.merge.site.action, 'merge-site');
  await walk.openScreen(
    'Maple Court',
    'merge-site-confirm',
    customers.merge.confirmTitle,
  );
});
