import {randomUUID} from 'node:crypto';
import {
  applyOperation,
  createCompany,
  createFieldUser,
  createUniqueEmail,
  publishTemplate,
} from './support/accounts';
import {waitForMail} from './support/mailbox';
import {
  PHOTO_FIELD_LABEL,
  PHOTO_FORM_TITLE,
  reviewAndSubmit,
  startPhotoVisit,
} from './support/photos';
import {openVisit} from './support/records';
import {readFirstSheet, readPdf, waitForSharedFile} from './support/reports';
import {expect, test} from './support/test';
import {listServerVisits, submitVisit} from './support/visits';

test('acceptance 9: Share PDF gives the share sheet a PDF with answers, photos, location and times', async ({
  openPhone,
}) => {
  const {company, phone, runner} = await startPhotoVisit(openPhone);
  await runner.takePhotos(PHOTO_FIELD_LABEL, 3);
  await phone.getField('Description').fill('Scuffed wall');
  await reviewAndSubmit(runner);
  await phone.pressButton('Done');
  await openVisit(phone, PHOTO_FORM_TITLE);

  await phone.pressButton('Share PDF');
  await expect(phone.getButton('Share')).toBeVisible();
  await expect(phone.getText(/arrived yet/)).toBeHidden();
  await phone.pressButton('Share');

  const report = await waitForSharedFile(phone);
  const {text, imageCount} = await readPdf(report.content);
  const [visit] = await listServerVisits(company);
  expect(report.mimeType).toBe('application/pdf');
  expect(report.fileName).toMatch(/^Photo log - \d{4}-\d\d-\d\d\.pdf$/);
  expect(text).toContain('Scuffed wall');
  expect(text).toContain(
    `${visit!.lat!.toFixed(5)}, ${visit!.lng!.toFixed(5)}`,
  );
  expect(text).toMatch(/Started .+ C[SD]T Submitted .+ C[SD]T/);
  expect(imageCount).toBe(3);

  await test.step('the same report shares without signal', async () => {
    await phone.updateDevice({isOnline: false});
    await phone.restartApp();
    await openVisit(phone, PHOTO_FORM_TITLE);
    await phone.pressButton('Share PDF');
    await phone.pressButton('Share');

    const copy = await waitForSharedFile(phone, 1);
    expect(copy.content.equals(report.content)).toBe(true);
  });
});

test('the office exports the filtered visits to the share sheet and to its own mailbox', async ({
  openPhone,
}, testInfo) => {
  const company = await createCompany();
  const author = await createFieldUser(company);
  for (const templateKey of ['safetyWalk', 'punchList']) {
    const form = await publishTemplate(company, templateKey);
    await submitVisit(author, company, form, {workOrder: `WO-${templateKey}`});
  }
  const phone = await openPhone(company.admin);
  await phone.pressButton('Form');
  await phone.getRole('radio', 'Safety walk').click();

  await phone.pressButton('Export');
  await phone.pressButton('Export and share');

  const workbook = await waitForSharedFile(phone);
  const sheet = readFirstSheet(workbook.content, testInfo.outputPath());
  expect(sheet.match(/WO-\w+/g)).toEqual(['WO-safetyWalk']);

  await phone.pressButton('Export');
  await phone.getRole('radio', /^Email it to me/).click();
  await phone.pressButton('Export and email');

  const mail = await waitForMail(company.admin.email, /workbook has 1 visit/);
  expect(mail.attachments).toMatchObject([{contentType: workbook.mimeType}]);
});

test('the office sends a report to the customer, and the visit records it', async ({
  openPhone,
}) => {
  const company = await createCompany();
  const customer = {customerId: randomUUID(), email: createUniqueEmail()};
  await applyOperation(company.admin, company, 'customer.create', {
    ...customer,
    name: 'Oak Homes',
    contactName: null,
    phone: null,
  });
  const form = await publishTemplate(company, 'safetyWalk');
  await submitVisit(await createFieldUser(company), company, form, {
    customerId: customer.customerId,
  });
  const phone = await openPhone(company.admin);
  await openVisit(phone, 'Safety walk');

  await phone.pressButton('More options');
  await phone.pressButton('Send report to customer');
  await phone.getField('Message').fill('Here is this week’s walk.');
  await phone.pressButton('Preview');
  await expect(phone.getText('Page 1 of 1')).toBeVisible({timeout: 60_000});
  await phone.pressButton('Back');
  await phone.pressButton('Send report');

  const mail = await waitForMail(customer.email, /this week’s walk/);
  expect(mail).toMatchObject({replyTo: [{address: company.admin.email}]});
  expect(mail.attachments).toMatchObject([{contentType: 'application/pdf'}]);
  await phone.openTab('History');
  const deliveries = phone.getRole('group', 'Reports to the customer');
  await expect(deliveries).toContainText('Revision 1 · Morgan Hale');
  await expect(deliveries.getByText('Sent', {exact: true})).toBeVisible();
});
