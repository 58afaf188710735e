// The first actions of a new user, through the screens.
import {createUniqueEmail, PASSWORD} from './accounts';
import type {Phone} from './Phone';

/** Returns the new account's address. */
export async function signUp(phone: Phone, name: string): Promise<string> {
  const email = createUniqueEmail();
  await phone.pressButton('Create an account');
  await phone.getField('Your name').fill(name);
  await phone.getField('Email').fill(email);
  await phone.getField('Password').fill(PASSWORD);
  await phone.pressButton('Create account');
  return email;
}

export async function createFirstCompany(
  phone: Phone,
  name: string,
): Promise<void> {
  await phone.pressButton(/^Create company/);
  await phone.getField('Company name').fill(name);
  await phone.pressButton('Create company');
}
