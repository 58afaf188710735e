import {randomUUID} from 'node:crypto';
import {
  addMember,
  applyOperation,
  createCompany,
  createUser,
  publishTemplate,
} from './support/accounts';
import {FormBuilder, listServerVersions} from './support/FormBuilder';
import {getCompanySwitcher, openMoreRow} from './support/navigation';
import {createFirstCompany, signUp} from './support/onboarding';
import {Runner} from './support/Runner';
import {expect, test} from './support/test';
import {listServerVisits} from './support/visits';

test('acceptance 1: a new account creates a company and is prompted to start from a template', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await signUp(phone, 'Morgan Hale');
  await createFirstCompany(phone, 'Sample Builders');
  await expect(getCompanySwitcher(phone)).toHaveAccessibleName(
    /^Sample Builders, Admin/,
  );

  await openMoreRow(phone, 'Forms');

  await expect(phone.getRole('heading', 'No forms yet')).toBeVisible();
  await expect(phone.getButton('Start from template')).toBeVisible();
});

test('an admin builds a repeating form with a total from blank', async ({
  openPhone,
}) => {
  const company = await createCompany();
  const phone = await openPhone(company.admin);
  const builder = new FormBuilder(phone);
  await builder.openGallery();
  await phone.pressButton('Blank form');
  await phone.getField('Name in English').fill('Delivery count');
  await builder.closeSheet();

  await phone.pressButton('Edit step');
  await phone.getField('Step name in English').fill('Pallets');
  await phone.getRole('switch', /^Repeat this step/).click();
  await phone.getField('Name of each one in English').fill('Pallet');
  await builder.closeSheet();
  await builder.addQuestion('Number', 'Boxes');
  await builder.closeSheet();

  await phone.pressButton('Add step');
  await phone.getField('Step name in English').fill('Totals');
  await builder.closeSheet();
  await builder.addQuestion('Calculation', 'All boxes');
  await builder.chooseOption('Work out', 'The total of a repeating step');
  await builder.chooseOption('Question to add up', 'Boxes');
  await expect(
    phone.getText('Adds up every “Boxes” in “Pallets”.'),
  ).toBeVisible();
  await builder.closeSheet();

  await phone.pressButton('Try it');
  const runner = new Runner(phone);
  await phone.pressButton('Add pallet');
  await phone.getField('Boxes').fill('40');
  await phone.pressButton(runner.texts.runner.repeat.addAnother);
  await expect(phone.getRole('heading', 'Pallet 2')).toBeVisible();
  await phone.getField('Boxes').fill('24');
  await runner.openNextPage();
  await expect(phone.getText('All boxes')).toBeVisible();
  await expect(phone.getText('64')).toBeVisible();
  await phone.pressButton('Close');

  await builder.publishVersion(1);
  expect(await listServerVisits(company)).toEqual([]);
});

test('two admins who edit one form both keep their work', async ({
  openPhone,
}) => {
  const company = await createCompany();
  const {formId, definition} = await publishTemplate(company, 'customerVisit');
  const phone = await openPhone(company.admin);
  const builder = new FormBuilder(phone);
  await builder.openForm('Customer visit');
  await phone.updateDevice({isOnline: false});
  await builder.renameForm('Spanish', 'Visita de ventas');
  await phone.pressButton('Publish version 2');
  await phone.pressButton('Publish now');
  await expect(phone.getText('Waiting to send')).toBeVisible();
  const otherAdmin = await createUser('Max Okafor');
  await addMember(company, otherAdmin, 'admin');
  await applyOperation(otherAdmin, company, 'form.publish', {
    formId,
    formVersionId: randomUUID(),
    baseVersion: 1,
    templateKey: 'customerVisit',
    definition: {...definition, titleEn: 'Sales call'},
  });

  await phone.updateDevice({isOnline: true});
  await builder.getRow('Not published').click();
  await phone.pressButton('Combine both');
  await builder.publishVersion(3);

  const versions = await listServerVersions(company);
  expect(versions[2]?.definition).toMatchObject({
    titleEn: 'Sales call',
    titleEs: 'Visita de ventas',
  });
});

test('an admin imports a checklist that Excel saved and chooses a column', async ({
  openPhone,
}) => {
  const company = await createCompany();
  const phone = await openPhone(company.admin);
  const builder = new FormBuilder(phone);
  const rows = [
    'Roof check;;',
    'Section;Question;Crew wording',
    'Gear;Harness is worn;Usan arnés',
    ';;Sin pregunta',
    'Ladders;No damage;Sin daños',
  ];
  await builder.openGallery();
  await phone.pressButton('Import');

  await phone.pickFiles(/^Choose a file/, {
    name: 'checks.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(rows.join('\r\n'), 'latin1'),
  });
  await expect(phone.getText('2 steps · 2 questions')).toBeVisible();
  await phone.openTab('1 line skipped');
  await expect(phone.getText('Line 4 · It has no question')).toBeVisible();
  await builder.getRow('Columns').click();
  await builder.chooseOption('Question in Spanish', 'Crew wording');
  await expect(phone.getText('2 steps · 3 questions')).toBeVisible();
  await phone.pressButton('Create draft');
  await builder.publishVersion(1);

  const [version] = await listServerVersions(company);
  expect(version?.definition.titleEn).toBe('Roof check');
  expect(version?.definition.steps[1]?.fields).toMatchObject([
    {labelEn: 'No damage', labelEs: 'Sin daños'},
  ]);
});

test('a question is dragged to another step', async ({openPhone}) => {
  const company = await createCompany();
  const phone = await openPhone(company.admin);
  const builder = new FormBuilder(phone);
  await builder.startFromTemplate('Customer visit');
  await builder.getRow('2 · People met').click();

  await builder.dragOver('personName', 'purpose');
  await expect(phone.page.getByTestId('drop-target')).toBeVisible();
  await phone.page.mouse.up();

  await expect(builder.getRow('1 · The visit')).toContainText('3 questions');
});
