import {applyOperation} from './support/accounts';
import {listMail, waitForMail} from './support/mailbox';
import {
  createCompanyWithCrew,
  createManager,
  getFeedCards,
  getFollowUpCards,
  openReview,
  QUESTION,
} from './support/office';
import type {Phone} from './support/Phone';
import {expect, test} from './support/test';
import {submitVisit} from './support/visits';

const FAILED_VISIT = {content: {answers: {ladders: {value: 'fail'}}}};

async function sendNote(phone: Phone, text: string) {
  await phone.getField('Write a note').fill(text);
  await phone.pressButton('Send note');
  await expect(phone.getRole('group', 'Notes')).toContainText(text);
}

test('acceptance 6: a failed answer opens a follow-up and is mailed once to each recipient', async ({
  openPhone,
}) => {
  const {company, fieldUser} = await createCompanyWithCrew();
  const manager = await createManager(company);
  const recipients = [company.admin, manager];
  await applyOperation(company.admin, company, 'company.edit', {
    changes: {followUpEmails: recipients.map(({email}) => email)},
  });
  const crewPhone = await openPhone(fieldUser);
  const officePhone = await openPhone(manager);

  const runner = await openReview(crewPhone, 'Fail');
  await runner.submitVisit();

  await expect(officePhone.getButton('1 Open follow-ups')).toBeVisible();
  await officePhone.openTab('Follow-ups');
  await expect(getFollowUpCards(officePhone)).toContainText('Open');
  for (const {email, client} of recipients) {
    expect((await waitForMail(email, /Ladders stand/)).html).toContain(
      'Ana Ruiz',
    );
    // The outbox is sent in order, so a duplicate would arrive before this code does.
    await client.requestReset({email});
    await waitForMail(email, /password/);
    const messages = await listMail(email);
    expect(messages.filter(({text}) => text.includes(QUESTION))).toHaveLength(
      1,
    );
  }
});

test('two people work on one follow-up without signal and keep each other’s changes', async ({
  openPhone,
}) => {
  const {company, form, fieldUser} = await createCompanyWithCrew();
  await submitVisit(fieldUser, company, form, FAILED_VISIT);
  const crewPhone = await openPhone(fieldUser);
  const officePhone = await openPhone(await createManager(company));
  const phones = [crewPhone, officePhone];
  for (const phone of phones) {
    await phone.openTab('Follow-ups');
    await getFollowUpCards(phone).click();
    await phone.updateDevice({isOnline: false});
  }

  await officePhone.getRole('radio', 'In progress').click();
  await officePhone.pressButton('Assigned to: Nobody');
  await officePhone.getRole('radio', /^Ana Ruiz/).click();
  await sendNote(officePhone, 'Can you check it today?');
  await crewPhone.pressButton('Take “after” photos');
  await crewPhone.pressButton('Take photo');
  await crewPhone.pressButton(/^Done.*1/);
  await sendNote(crewPhone, 'Moved it onto the slab.');
  await crewPhone.getRole('radio', 'Closed').click();
  await expect(crewPhone.getText('Waiting to send')).toHaveCount(2);
  await crewPhone.restartApp();
  await expect(crewPhone.getRole('tab', 'Follow-ups')).toBeVisible();
  for (const phone of phones) {
    await phone.updateDevice({isOnline: true});
  }

  await crewPhone.openTab('Follow-ups');
  await crewPhone.pressButton('To do');
  await crewPhone.getRole('radio', 'Closed').click();
  await getFollowUpCards(crewPhone).click();
  for (const phone of phones) {
    const thread = phone.getRole('group', 'Notes');
    await expect(thread).toContainText('Dana Kim assigned it to Ana Ruiz');
    await expect(thread).toContainText('Can you check it today?');
    await expect(thread).toContainText('Moved it onto the slab.');
    await expect(thread.locator('img')).toHaveCount(1);
    await expect(phone.getText('Waiting to send')).toHaveCount(0);
    await expect(phone.getRole('radio', 'Closed')).toBeChecked();
  }
});

test('the dashboard catches up by itself after its stream drops', async ({
  openPhone,
}) => {
  const {company, form, fieldUser} = await createCompanyWithCrew();
  const phone = await openPhone(company.admin);
  await expect(phone.getText('Live')).toBeVisible();

  await phone.updateDevice({isOnline: false});
  await expect(phone.getText('No signal')).toBeVisible();
  await submitVisit(fieldUser, company, form, FAILED_VISIT);
  await phone.updateDevice({isOnline: true});

  await expect(getFeedCards(phone)).toContainText('1 bad result');
  await expect(phone.getText('Live')).toBeVisible();
});

test('a new visit does not move the card that someone is reading', async ({
  openPhone,
}) => {
  const {company, form, fieldUser} = await createCompanyWithCrew();
  for (let number = 1; number <= 6; number++) {
    await submitVisit(fieldUser, company, form, {workOrder: `WO-${number}`});
  }
  const phone = await openPhone(company.admin);
  const workOrder = phone.getText('WO-2');
  await workOrder.evaluate(element => element.scrollIntoView());
  const expectedBox = await workOrder.boundingBox();

  await submitVisit(fieldUser, company, form, {
    ...FAILED_VISIT,
    workOrder: 'WO-7',
  });

  await expect(phone.getButton('1 new visit')).toBeVisible();
  expect(await workOrder.boundingBox()).toEqual(expectedBox);
  await phone.pressButton('1 new visit');
  await expect(phone.getText('WO-7')).toBeInViewport();
});
