import {expect, type FileChooser} from '@playwright/test';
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

/** Presses Attach PDF, on a visit's Files tab or in the runner, and picks `file`. */
export async function attachPdf(
  phone: Phone,
  file: Parameters<FileChooser['setFiles']>[0],
): Promise<void> {
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.pressButton('Attach PDF');
  await (await fileChooser).setFiles(file);
}
