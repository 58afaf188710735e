import {expect} from '@playwright/test';
import {getStack} from './stack';

export interface Mail {
  id: string;
  to: {address: string}[];
  subject: string;
  text: string;
  html: string;
  headers: Record<string, string>;
  attachments: {filename: string; contentType: string}[];
}

/** Returns what the SMTP sink has received for `recipient` so far, oldest first. */
export async function listMail(recipient: string): Promise<Mail[]> {
  const response = await fetch(`${getStack().mailUrl}/api/email?sort=asc`);
  const messages: Mail[] = await response.json();
  return messages.filter(mail =>
    mail.to.some(({address}) => address === recipient),
  );
}

/** Waits for a message to `recipient` whose text matches `pattern`, and returns the newest. */
export async function waitForMail(
  recipient: string,
  pattern: RegExp,
): Promise<Mail> {
  const findMail = async () =>
    (await listMail(recipient)).findLast(mail => pattern.test(mail.text));
  await expect
    .poll(findMail, {
      message: `mail to ${recipient} matching ${pattern}`,
      timeout: 60_000,
    })
    .toBeDefined();
  return (await findMail())!;
}

export async function waitForMailedCode(recipient: string): Promise<string> {
  const codePattern = /\b\d{6}\b/;
  const mail = await waitForMail(recipient, codePattern);
  return mail.text.match(codePattern)![0];
}
