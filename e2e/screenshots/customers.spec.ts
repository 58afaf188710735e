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
  await phone.getRole('searchbox').fill('quarry');
  await walk.inspectScreen('search-no-matches', common.list.noMatchesTitle);
  await walk.goBack();

  await walk.inspectTab('Customers', 'list', LONG_NAMES.customer);
  await walk.pressControl(LONG_NAMES.customer);
  await walk.openScreen(common.moreOptions, 'menu');
  await walk.pressControl(customers.edit);
  await phone.getField(customers.fields.contactName).fill(LONG_NAMES.person);
  await phone.getField(customers.fields.phone).fill('(512) 555-0156');
  await phone
    .getField(customers.fields.email)
    .fill('maintenance.requests@example.com');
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
