import {expect} from '@playwright/test';
import {getVisitCards} from './home';
import type {Phone} from './Phone';

/** Opens the newest visit of a form from the Visits tab. */
export async function openVisit(
  phone: Phone,
  formTitle: string,
): Promise<void> {
  await phone.openTab('Visits');
  await getVisitCards(phone, formTitle).first().click();
  await expect(phone.getRole('tab', 'History')).toBeVisible();
}
