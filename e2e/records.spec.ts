import {randomBytes} from 'node:crypto';
import {buildForm} from '../src/forms/testing/buildForm';
import type {VisitChange} from '../src/types';
import {
  applyOperation,
  createCompany,
  createFieldUser,
  publishForm,
} from './support/accounts';
import type {Phone} from './support/Phone';
import {openVisit} from './support/records';
import {expect, test} from './support/test';
import {listServerVisits, submitVisit} from './support/visits';

const DEFINITION = buildForm([
  {
    id: 'Ladders',
    fields: [
      {id: 'Footing', type: 'passFail', badWhen: {op: 'equals', value: 'fail'}},
    ],
  },
]);

async function arrangeVisit() {
  const company = await createCompany();
  const form = await publishForm(company, DEFINITION);
  const author = await createFieldUser(company);
  const visitId = await submitVisit(author, company, form, {
    workOrder: 'WO-1042',
    content: {answers: {Footing: {value: 'fail', note: 'East ladder'}}},
  });

  function editAsOffice(change: VisitChange) {
    return applyOperation(company.admin, company, 'visit.edit', {
      visitId,
      baseRevision: 1,
      editedAt: new Date().toISOString(),
      changes: [change],
    });
  }

  async function readServerVisit() {
    const [visit] = await listServerVisits(company);
    return visit!;
  }

  return {company, author, editAsOffice, readServerVisit};
}

async function editNote(phone: Phone, note: string) {
  await phone.pressButton('Edit');
  await phone.pressButton(/^Footing/);
  await phone.getField('Note on Footing').fill(note);
  await phone.pressButton('Review');
  await phone.pressButton('Save changes');
  await expect(phone.getButton('Edit')).toBeVisible();
}

test('acceptance 7: editing a note makes revision 2, with the old and new value in history', async ({
  openPhone,
}) => {
  const {author, readServerVisit} = await arrangeVisit();
  const phone = await openPhone(author);
  await openVisit(phone, DEFINITION.titleEn);

  await editNote(phone, 'West ladder');

  await expect.poll(readServerVisit).toMatchObject({revision: 2});
  await expect(phone.getText('Sent')).toBeVisible();
  await phone.openTab('History');
  await expect(phone.getRole('group', 'Revision 2')).toContainText('Ana Ruiz');
  await expect(phone.getRole('group', 'Before: East ladder')).toBeVisible();
  await expect(phone.getRole('group', 'After: West ladder')).toBeVisible();
});

test('an offline edit of a note and the office’s edit of the work order both survive', async ({
  openPhone,
}) => {
  const {author, editAsOffice, readServerVisit} = await arrangeVisit();
  const phone = await openPhone(author);
  await openVisit(phone, DEFINITION.titleEn);
  await phone.updateDevice({isOnline: false});
  await editNote(phone, 'West ladder');
  await editAsOffice({kind: 'header', key: 'workOrder', value: 'WO-2000'});

  await phone.updateDevice({isOnline: true});

  await expect.poll(readServerVisit).toMatchObject({
    revision: 3,
    workOrder: 'WO-2000',
    content: {answers: {Footing: {note: 'West ladder'}}},
  });
  await expect(phone.getText('WO-2000')).toBeVisible();
  await expect(phone.getRole('group', 'Footing')).toContainText('West ladder');
});

test('when both change one note, the later edit is kept and the other person is told', async ({
  openPhone,
}) => {
  const {author, editAsOffice} = await arrangeVisit();
  const phone = await openPhone(author);
  await openVisit(phone, DEFINITION.titleEn);
  await phone.updateDevice({isOnline: false});
  await editNote(phone, 'West ladder');
  await phone.restartApp();
  await editAsOffice({kind: 'note', key: 'Footing', value: 'North ladder'});

  await phone.updateDevice({isOnline: true});

  await expect(phone.getText('One of your changes wasn’t kept')).toBeVisible();
  await phone.pressButton('See both versions');
  await expect(phone.getRole('group', 'Not kept: West ladder')).toBeVisible();
  await expect(phone.getRole('group', 'Kept: North ladder')).toBeVisible();
});

test('a PDF attached offline downloads byte for byte', async ({openPhone}) => {
  const {company, author, readServerVisit} = await arrangeVisit();
  const buffer = Buffer.concat([
    Buffer.from('%PDF-1.7\n'),
    randomBytes(200_000),
  ]);
  const phone = await openPhone(author);
  await openVisit(phone, DEFINITION.titleEn);
  await phone.updateDevice({isOnline: false});
  await phone.openTab('Files');
  await phone.pickFiles('Attach PDF', {
    name: 'Plano año 2.pdf',
    mimeType: 'application/pdf',
    buffer,
  });
  await expect(
    phone.getButton(/^Plano año 2.pdf.*Waiting to send/),
  ).toBeVisible();
  await phone.restartApp();

  await phone.updateDevice({isOnline: true});

  await expect
    .poll(readServerVisit)
    .toMatchObject({receivedMediaIds: [expect.any(String)]});
  const [attachment] = (await readServerVisit()).content.attachments;
  const {data} = await company.admin.client.downloadMedia(attachment!.id);
  expect(Buffer.from(await data.arrayBuffer()).equals(buffer)).toBe(true);
});
