// Saves the sample company's reports and its workbook beside the screenshots.
import {mkdirSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {expect} from '@playwright/test';
import testLogins from '../../dev/testLogins.json';
import type {ChangePage, Language} from '../../src/types';
import {signInUser, type User} from '../support/accounts';
import {OUTPUT_DIRECTORY} from './support/screenshots';
import {test} from './support/test';

const REPORTED_FOLLOW_UP_COUNT = 6;

async function openSampleCompany(language: Language) {
  const {email, password} = testLogins[0]!;
  const admin = await signInUser(email, password);
  const {data: account} = await admin.client.getAccount();
  const {companyId} = account.memberships[0]!;
  const outputDirectory = path.join(OUTPUT_DIRECTORY, 'files', language);
  mkdirSync(outputDirectory, {recursive: true});

  async function saveJobFile(jobId: string, fileName: string): Promise<void> {
    await expect
      .poll(
        async () => (await admin.client.getJob(companyId, jobId)).data.state,
        {timeout: 60_000},
      )
      .toBe('done');
    const {data} = await admin.client.downloadJobFile(companyId, jobId);
    writeFileSync(
      path.join(outputDirectory, fileName),
      Buffer.from(await data.arrayBuffer()),
    );
  }

  return {admin, companyId, saveJobFile};
}

async function pullPages(
  {client}: User,
  companyId: string,
): Promise<ChangePage[]> {
  const pages: ChangePage[] = [];
  do {
    const cursor = pages.at(-1)?.cursor;
    pages.push((await client.pullChanges(companyId, {cursor})).data);
  } while (pages.at(-1)!.hasMore);
  return pages;
}

test('the report of each form’s visit with the most photos', async ({
  language,
}) => {
  const {admin, companyId, saveJobFile} = await openSampleCompany(language);
  const pages = await pullPages(admin, companyId);
  const visits = pages
    .flatMap(page => page.visits)
    .sort((a, b) => b.content.photos.length - a.content.photos.length);

  for (const form of pages.flatMap(page => page.forms)) {
    const visitId = visits.find(visit => visit.formId === form.id)!.id;
    const {data: job} = await admin.client.requestVisitReport(companyId, {
      visitId,
      language,
      includesNotes: true,
    });
    await saveJobFile(job.id, `${form.templateKey}.pdf`);
  }
});

test('a report of follow-ups', async ({language}) => {
  const {admin, companyId, saveJobFile} = await openSampleCompany(language);
  const followUpIds = (await pullPages(admin, companyId))
    .flatMap(page => page.followUps)
    .sort((a, b) => b.notes.length - a.notes.length)
    .slice(0, REPORTED_FOLLOW_UP_COUNT)
    .map(followUp => followUp.id);

  const {data: job} = await admin.client.requestFollowUpReport(companyId, {
    followUpIds,
    language,
    includesNotes: true,
  });

  await saveJobFile(job.id, 'followUps.pdf');
});

test('an export', async ({language}) => {
  const {admin, companyId, saveJobFile} = await openSampleCompany(language);

  const {data: job} = await admin.client.requestExport(companyId, {
    filter: {},
    language,
    destination: 'download',
  });

  await saveJobFile(job.id, 'export.xlsx');
});
