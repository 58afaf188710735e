import {openMoreRow} from './navigation';
import type {Phone} from './Phone';
import {expect} from './test';

/** Reads the code on an admin's Members screen, and returns to the More tab. */
export async function readJoinCode(phone: Phone): Promise<string> {
  await openMoreRow(phone, 'Members');
  const joinCode = await phone.getText(/^[A-Z\d]{4} [A-Z\d]{4}$/).innerText();
  await phone.pressButton('Back');
  return joinCode;
}

/** Approves the only join request as field crew, starting and ending on the dashboard. */
export async function approveJoinRequest(
  phone: Phone,
  name: string,
): Promise<void> {
  await phone.openTab('Dashboard');
  await phone.pressButton(/^1 person asks to join/);
  await phone.pressButton(new RegExp(`^${name}`));
  await phone.pressButton('Approve');
  await expect(phone.getRole('group', 'In the company')).toContainText(name);
  await phone.pressButton('Back');
}
