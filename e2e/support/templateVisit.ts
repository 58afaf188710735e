// A field user's offline visit on one of the templates.
import {expect} from '@playwright/test';
import {getFormTitle} from '../../src/forms/labels';
import type {Language} from '../../src/types';
import {
  type Company,
  createCompany,
  createFieldUser,
  publishTemplate,
  type User,
} from './accounts';
import {getFormTile, startVisit} from './home';
import type {Phone} from './Phone';
import {Runner} from './Runner';
import {listServerVisits} from './visits';

type OpenPhone = (user: User) => Promise<Phone>;

/** Stops on Home, with the template published and the signal gone. */
export async function openOfflineHome(
  openPhone: OpenPhone,
  templateKey: string,
  language: Language = 'en',
) {
  const company = await createCompany();
  const {definition} = await publishTemplate(company, templateKey);
  const phone = await openPhone(await createFieldUser(company, language));
  const title = getFormTitle(definition, language);
  await expect(getFormTile(phone, title, language)).toBeVisible();
  await phone.updateDevice({isOnline: false});
  return {
    company,
    definition,
    title,
    phone,
    runner: new Runner(phone, language),
  };
}

export async function startOfflineVisit(
  openPhone: OpenPhone,
  templateKey: string,
  language: Language = 'en',
) {
  const home = await openOfflineHome(openPhone, templateKey, language);
  const subject =
    home.definition.customerRequirement === 'none'
      ? {}
      : {customer: 'Oak Homes', site: 'Maple Court'};
  await startVisit(home.phone, home.title, {...subject, language});
  return home;
}

/** Submits from Review with no signal, reconnects, and returns the server's one visit. */
export async function submitAndReconnect(runner: Runner, company: Company) {
  const {phone, texts} = runner;
  await runner.submitVisit();
  await expect(
    phone.getText(texts.runner.submitted.waitingTitle),
  ).toBeVisible();
  await phone.updateDevice({isOnline: true});
  await expect(phone.getText(texts.runner.submitted.sentTitle)).toBeVisible();
  const visits = await listServerVisits(company);
  expect(visits).toHaveLength(1);
  return visits[0]!;
}
