import type {Phone} from './Phone';

/** Opens the row of the More tab whose title is `title`. */
export async function openMoreRow(phone: Phone, title: string) {
  await phone.openTab(/^(More|Más)$/);
  await phone.pressButton(new RegExp(`^${title}`));
}

export function getCompanySwitcher(phone: Phone) {
  return phone.getButton(/Switch company$/);
}

export async function switchCompany(phone: Phone, companyName: string) {
  await getCompanySwitcher(phone).click();
  await phone.getRole('radio', new RegExp(`^${companyName}`)).click();
}

export async function signOut(phone: Phone) {
  await phone.pressButton(/^Your account/);
  await phone.pressButton('Sign out');
  await phone.getRole('dialog').getByRole('button', {name: 'Sign out'}).click();
}
