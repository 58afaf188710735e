import {
  createCompany,
  createFieldUser,
  publishTemplate,
} from './support/accounts';
import {fillVisit} from './support/fillVisit';
import {FormBuilder, listServerVersions} from './support/FormBuilder';
import {continueDraft, getFormTile, startVisit} from './support/home';
import {Runner} from './support/Runner';
import {expect, test} from './support/test';
import {listServerVisits} from './support/visits';

test('acceptance 2: the safety walk with a new Spanish title reaches field users as version 1', async ({
  openPhone,
}) => {
  const company = await createCompany();
  const crewPhone = await openPhone(await createFieldUser(company, 'es'));
  const builder = new FormBuilder(await openPhone(company.admin));

  await builder.startFromTemplate('Safety walk');
  await builder.renameForm('Spanish', 'Ronda de seguridad');
  await builder.publishVersion(1);

  await expect(
    getFormTile(crewPhone, 'Ronda de seguridad', 'es'),
  ).toBeVisible();
  const {data} = await company.admin.client.listTemplates();
  const template = data.templates.find(({key}) => key === 'safetyWalk');
  expect(template?.definition.titleEs).toBe('Recorrido de seguridad');
});

test('the crew fills in a template that the admin has changed', async ({
  openPhone,
}) => {
  const company = await createCompany();
  const phone = await openPhone(company.admin);
  const builder = new FormBuilder(phone);
  await builder.startFromTemplate('Vehicle check');

  await builder.dragAbove('cab', 'outside');
  await expect(builder.getRow('2 · In the cab')).toBeVisible();
  await builder.getRow('1 · Vehicle').click();
  await builder.dragAbove('odometer', 'unit');
  await builder.addQuestion('Number', 'Trailer weight');
  await phone.getField('Question in Spanish').fill('Peso del remolque');
  await phone.getRole('switch', /^Flag a bad result/).click();
  await phone.getField('Limit').fill('7000');
  await builder.getRow('Show only when').click();
  await builder.chooseOption('Earlier question', 'Towing a trailer?');
  await phone.pressButton('Apply');
  await builder.closeSheet();
  await builder.getRow('2 · In the cab').click();
  await builder.getRow('Fuel').click();
  await phone.pressButton('Delete question');
  await builder.publishVersion(1);

  const {definition} = (await listServerVersions(company))[0]!;
  const [vehicleStep, cabStep] = definition.steps;
  expect(vehicleStep?.fields[0]?.id).toBe('odometer');
  expect(cabStep?.fields.map(({id}) => id)).not.toContain('fuel');

  const crewPhone = await openPhone(await createFieldUser(company, 'es'));
  await startVisit(crewPhone, 'Revisión del vehículo', {language: 'es'});
  await expect(crewPhone.getField('Peso del remolque')).toBeHidden();
  const runner = new Runner(crewPhone, 'es');
  const weightId = vehicleStep!.fields.at(-1)!.id;
  await fillVisit(runner, definition, {
    values: {isTowing: 'yes', [weightId]: 7500},
  });
  await runner.submitVisit();

  await expect
    .poll(() => listServerVisits(company))
    .toMatchObject([{content: {answers: {[weightId]: {value: 7500}}}}]);
  const {data: page} = await company.admin.client.pullChanges(company.id);
  expect(page.followUps).toMatchObject([{fieldId: weightId}]);
});

test('a visit started on version 1 submits as version 1 after version 2 is published', async ({
  openPhone,
}) => {
  const company = await createCompany();
  const {definition, formVersionId} = await publishTemplate(
    company,
    'customerVisit',
  );
  const crewPhone = await openPhone(await createFieldUser(company));
  await startVisit(crewPhone, 'Customer visit', {customer: 'Maple Homes'});

  const adminPhone = await openPhone(company.admin);
  const builder = new FormBuilder(adminPhone);
  await builder.openForm('Customer visit');
  await builder.renameForm('English', 'Sales call');
  await builder.getRow('1 · The visit').click();
  await builder.addQuestion('Short text', 'Subdivision');
  await builder.closeSheet();
  await builder.publishVersion(2);

  await crewPhone.pressButton('Close');
  await expect(getFormTile(crewPhone, 'Sales call')).toBeVisible();
  await continueDraft(crewPhone);
  const runner = new Runner(crewPhone);
  await fillVisit(runner, definition);
  await runner.submitVisit();

  await expect
    .poll(() => listServerVisits(company))
    .toMatchObject([{formVersionId}]);
});
