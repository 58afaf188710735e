// Captures each kind of mail as the SMTP sink received it.
import {randomUUID} from 'node:crypto';
import {writeFileSync} from 'node:fs';
import path from 'node:path';
import {expect} from '@playwright/test';
import type {Language} from '../../src/types';
import {
  addMember,
  applyOperation,
  createFieldUser,
  createUser,
  publishTemplate,
} from '../support/accounts';
import {listMail} from '../support/mailbox';
import {runRondaCommand} from '../support/stack';
import {createCustomerSite, submitVisit} from '../support/visits';
import {createLongNamedCompany, LONG_NAMES} from './support/sampleData';
import {OUTPUT_DIRECTORY} from './support/screenshots';
import {test as walkTest} from './support/test';

const WIDTHS = [320, 390, 720];
const OPERATOR_EMAIL = 'operator@example.com';
const NOTES = {
  en: 'The east rail is loose at the second landing.',
  es: 'El barandal del lado este está flojo en el segundo descanso.',
};

interface Fixtures {
  /** Runs `sendMail`, and captures the mail that `recipient` then gets. */
  captureMail: (
    name: string,
    recipient: string,
    sendMail: () => unknown,
  ) => Promise<void>;
}

const test = walkTest.extend<Fixtures>({
  captureMail: async ({page, language}, provideFixture) => {
    const outputPath = path.join(OUTPUT_DIRECTORY, 'mails', language);
    await provideFixture(async (name, recipient, sendMail) => {
      const previousCount = (await listMail(recipient)).length;
      await sendMail();
      const findMail = async () => (await listMail(recipient))[previousCount];
      await expect.poll(findMail, {timeout: 60_000}).toBeDefined();
      const {subject, text, html} = (await findMail())!;
      await page.setContent(html);
      for (const width of WIDTHS) {
        await page.setViewportSize({width, height: 400});
        await page.screenshot({
          path: path.join(outputPath, `${name}-${width}.png`),
          fullPage: true,
        });
      }
      writeFileSync(
        path.join(outputPath, `${name}.txt`),
        `${subject}\n\n${text}`,
      );
    });
  },
});

/** Returns a company once its admin has the mail about the crew member's request to join. */
async function createCompanyWithCrew(language: Language) {
  const company = await createLongNamedCompany(language);
  const author = await createFieldUser(company, language);
  await expect.poll(() => listMail(company.admin.email)).toHaveLength(1);
  await expect.poll(() => listMail(author.email)).toHaveLength(1);
  return {company, author};
}

test('the mails with a code', async ({captureMail, language}) => {
  const {email, client} = await createUser(LONG_NAMES.person, language);

  await captureMail('reset', email, () => client.requestReset({email}));
  await captureMail('verification', email, () =>
    client.requestEmailVerification(),
  );
});

test('the mails about joining', async ({captureMail, language}) => {
  const company = await createLongNamedCompany(language);
  const {admin, joinCode} = company;
  const user = await createUser('Ana Ruiz', language);

  await captureMail('join-request', admin.email, () =>
    user.client.requestToJoin({joinCode}),
  );
  const {memberships} = (await user.client.getAccount()).data;
  await captureMail('denial', user.email, () =>
    applyOperation(admin, company, 'member.remove', {
      membershipId: memberships[0]!.id,
    }),
  );
  await captureMail('approval', user.email, () =>
    addMember(company, user, 'field'),
  );
  const {email} = await createUser('Dana Kim', language);
  await captureMail('invitation', email, () =>
    applyOperation(admin, company, 'member.invite', {
      membershipId: randomUUID(),
      email,
      role: 'manager',
    }),
  );
});

test('the mails about an order', async ({captureMail, language}) => {
  const {email, client} = await createUser(LONG_NAMES.person, language);

  await captureMail('order-for-operator', OPERATOR_EMAIL, () =>
    captureMail('order-received', email, () =>
      client.placeOrder({plan: 'yearly'}),
    ),
  );
  const [orderId] = runRondaCommand(['billing', 'orders'])
    .split('\n')
    .find(line => line.endsWith(email))!
    .split(' ');
  await captureMail('order-paid', email, () =>
    runRondaCommand(['billing', 'confirm', orderId!]),
  );
});

test('the mails about a visit', async ({captureMail, language}) => {
  const {company, author} = await createCompanyWithCrew(language);
  const {admin} = company;
  const form = await publishTemplate(company, 'safetyWalk');
  const site = await createCustomerSite(
    company,
    LONG_NAMES.customer,
    LONG_NAMES.site,
  );
  await applyOperation(admin, company, 'company.edit', {
    changes: {followUpEmails: [admin.email]},
  });
  const visitId = randomUUID();
  const edit = {visitId, baseRevision: 1, editedAt: new Date().toISOString()};

  await captureMail('bad-result', admin.email, () =>
    submitVisit(author, company, form, {
      visitId,
      ...site,
      workOrder: 'WO-1042',
      content: {answers: {stairRails: {value: 'fail', note: NOTES[language]}}},
    }),
  );
  await captureMail('bad-result-updated', admin.email, () =>
    applyOperation(author, company, 'visit.edit', {
      ...edit,
      changes: [{kind: 'value', key: 'hardHats', value: 'fail'}],
    }),
  );
  const {followUps} = (await admin.client.pullChanges(company.id)).data;
  await captureMail('assignment', author.email, () =>
    applyOperation(admin, company, 'followUp.edit', {
      ...edit,
      followUpId: followUps[0]!.id,
      changes: {assigneeId: author.id, dueDate: '2027-03-02'},
    }),
  );
  await captureMail('report', author.email, () =>
    applyOperation(admin, company, 'report.send', {
      deliveryId: randomUUID(),
      visitId,
      recipientEmail: author.email,
      message: NOTES[language],
      language,
      includesNotes: true,
      waitsForPhotos: false,
    }),
  );
  await captureMail('export', admin.email, () =>
    admin.client.requestExport(company.id, {
      filter: {},
      language,
      destination: 'mail',
    }),
  );
});
