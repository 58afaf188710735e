// The actions of a user on Home and at the start of a visit.
import {expect} from '@playwright/test';
import * as en from '../../src/i18n/en';
import * as es from '../../src/i18n/es';
import type {Language} from '../../src/types';
import type {Phone} from './Phone';

const TEXTS = {en, es};

interface StartOptions {
  customer?: string;
  site?: string;
  workOrder?: string;
  language?: Language;
}

export function getFormTile(
  phone: Phone,
  formTitle: string,
  language: Language = 'en',
) {
  const name = TEXTS[language].home.forms.start.replace('{{title}}', formTitle);
  return phone.getButton(new RegExp(`^${name}, `));
}

/** Returns the visit cards that show `text`: a form title, customer, site or work order. */
export function getVisitCards(phone: Phone, text: string) {
  return phone
    .getRole('button')
    .filter({has: phone.page.getByText(text, {exact: true})});
}

/** Picks the customer or site called `name`, or adds it if there is none. */
export async function chooseOrAddName(
  phone: Phone,
  kind: 'customer' | 'site',
  name: string,
  language: Language = 'en',
) {
  const {common, customers} = TEXTS[language];
  const sheet = phone.getRole('dialog');
  await phone.pressButton(new RegExp(`^${common[kind]}:`));
  await sheet.getByRole('searchbox').fill(name);
  const addButton = phone.getButton(
    customers.picker.add.replace('{{name}}', name),
  );
  await expect(addButton).toBeVisible();
  await sheet.getByText(name, {exact: true}).or(addButton).first().click();
  await expect(sheet).toBeHidden();
}

/** Fills in the setup screen and opens the runner. */
export async function completeVisitSetup(
  phone: Phone,
  {customer, site, workOrder, language = 'en'}: StartOptions,
) {
  const texts = TEXTS[language];
  if (customer) {
    await chooseOrAddName(phone, 'customer', customer, language);
  }
  if (site) {
    await chooseOrAddName(phone, 'site', site, language);
  }
  if (workOrder) {
    await phone.getField(texts.common.workOrder).fill(workOrder);
  }
  const startButton = phone
    .getButton(texts.startVisit.start)
    .or(phone.getButton(texts.startVisit.startBlank));
  const stepTitle = phone.getButton(
    new RegExp(`${texts.runner.overview.title}$`),
  );
  // A form without a customer has no setup screen, unless there is a last visit to start from.
  await expect(startButton.or(stepTitle)).toBeVisible();
  if (await startButton.isVisible()) {
    await startButton.click();
  }
  await expect(stepTitle).toBeVisible();
}

/** Goes from Home to the first step of a new visit on a form of the current company. */
export async function startVisit(
  phone: Phone,
  formTitle: string,
  options: StartOptions = {},
) {
  await getFormTile(phone, formTitle, options.language).click();
  await completeVisitSetup(phone, options);
}

/** Reopens the draft that Home shows first. */
export async function continueDraft(phone: Phone, language: Language = 'en') {
  await phone.pressButton(TEXTS[language].common.continue);
}
