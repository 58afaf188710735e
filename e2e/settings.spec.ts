import * as en from '../src/i18n/en';
import * as es from '../src/i18n/es';
import {
  applyOperation,
  createCompany,
  publishTemplate,
} from './support/accounts';
import {startVisit} from './support/home';
import {createCompanyWithCrew, FORM_TITLE, QUESTION} from './support/office';
import type {Phone} from './support/Phone';
import {Runner} from './support/Runner';
import {expect, test} from './support/test';
import {createCustomerSite, submitVisit} from './support/visits';

function listTexts(translations: object): string[] {
  return Object.values(translations).flatMap(value =>
    typeof value === 'string' ? [value] : listTexts(value),
  );
}

const SPANISH_TEXTS = new Set(listTexts(es));
const ENGLISH_TEXTS = new Set(
  listTexts(en).filter(text => !SPANISH_TEXTS.has(text)),
);

async function expectSpanishScreen(phone: Phone, expectedText: string) {
  await expect(phone.getText(expectedText).last()).toBeVisible();
  const lines = (await phone.page.locator('body').innerText()).split('\n');
  expect(lines.filter(line => ENGLISH_TEXTS.has(line))).toEqual([]);
}

test('acceptance 11: after a switch to Español, every tab and a form are in Spanish', async ({
  openPhone,
}) => {
  const company = await createCompany();
  const {admin} = company;
  const form = await publishTemplate(company, 'safetyWalk');
  const {
    titleEs,
    steps: [firstStep],
  } = form.definition;
  const [membership] = (await admin.client.getAccount()).data.memberships;
  await applyOperation(admin, company, 'member.setRole', {
    membershipId: membership!.id,
    role: 'admin',
    hasFieldRole: true,
  });
  await admin.client.startTrial();
  await submitVisit(
    admin,
    company,
    form,
    await createCustomerSite(company, 'Oak Homes', 'Maple Court'),
  );
  const phone = await openPhone(admin);

  await phone.pressButton(/^Your account/);
  await phone.getRole('radio', 'Español').click();
  await expectSpanishScreen(phone, 'Ajustes');
  await phone.pressButton('Atrás');

  for (const [tab, expectedText] of Object.entries({
    Panel: es.dashboard.live,
    Visitas: titleEs,
    Seguimiento: es.common.tabs.FollowUps,
    Clientes: 'Oak Homes',
    Más: 'Miembros',
    Inicio: titleEs,
  })) {
    await phone.openTab(tab);
    await expectSpanishScreen(phone, expectedText);
  }
  await startVisit(phone, titleEs, {
    customer: 'Oak Homes',
    site: 'Maple Court',
    language: 'es',
  });
  await expectSpanishScreen(phone, firstStep!.labelEs);
  await expect(
    new Runner(phone, 'es').getQuestion(firstStep!.fields[0]!.labelEs),
  ).toBeVisible();
});

test('the app lock covers an open sheet, and keeps the step', async ({
  openPhone,
}) => {
  const {fieldUser} = await createCompanyWithCrew();
  const phone = await openPhone(fieldUser);
  const runner = new Runner(phone);
  await phone.pressButton(/^Your account/);
  await phone.getRole('switch', /^App lock/).click();
  await expect(phone.getRole('switch', /^App lock/)).toBeChecked();

  await phone.updateDevice({biometricResult: 'canceled'});
  await phone.restartApp();
  await expect(phone.getButton('Sign out and use my password')).toBeVisible();
  await phone.updateDevice({biometricResult: 'verified'});
  await phone.pressButton('Unlock');

  await startVisit(phone, FORM_TITLE);
  await runner.chooseAnswer(QUESTION, 'Pass');
  await runner.openOverview();
  await phone.updateDevice({
    appStatus: 'background',
    biometricResult: 'failed',
  });
  await phone.page.clock.setSystemTime(Date.now() + 61_000);
  await phone.updateDevice({appStatus: 'active'});
  await expect(phone.getText(/couldn’t confirm/)).toBeVisible();
  await phone.updateDevice({biometricResult: 'verified'});
  // A click lands only on the topmost element.
  await phone.pressButton('Unlock');
  await phone
    .getRole('dialog')
    .getByRole('button', {name: 'Close', exact: true})
    .click();

  await expect(
    runner.getQuestion(QUESTION).getByRole('radio', {name: 'Pass'}),
  ).toBeChecked();
});
