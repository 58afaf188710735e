import {getFormTitle} from '../../src/forms/labels';
import {
  applyOperation,
  createFieldUser,
  publishTemplate,
} from '../support/accounts';
import {createCustomerSite, submitVisit} from '../support/visits';
import {
  createLongNamedCompany,
  LONG_NAMES,
  prepareSampleLogin,
} from './support/sampleData';
import {test} from './support/test';

test('a visit and its report, as an admin', async ({startWalk, language}) => {
  const walk = await startWalk(
    await prepareSampleLogin('admin@example.com', language),
  );
  const {phone} = walk;
  const {common, photos, reports, runner, visits} = walk.texts;
  await walk.inspectTab('Visits', 'list');
  await walk.pressControl(runner.review.bad, 'checkbox');
  await walk.openScreen(runner.badResults_one, 'answers');
  await phone.openTab(new RegExp(`^${visits.tabs.photos}`));
  await walk.inspectScreen('photos');
  await walk.openScreen(photos.photoOf, 'photo-viewer');
  await walk.pressControl(common.close);
  await phone.openTab(visits.tabs.files);
  await walk.inspectScreen('files-empty');

  await walk.openScreen(reports.sharePdf, 'share-pdf');
  await walk.visitScreen(reports.preview, 'pdf-viewer', reports.viewer.page);
  // Without signal, the sample company stays as it was seeded.
  await phone.updateDevice({isOnline: false});
  await walk.visitOverlay(reports.sharePdf, 'share-pdf-offline');
  await walk.openScreen(common.moreOptions, 'menu');
  await walk.visitScreen(reports.sendToCustomer, 'send-report');
  await walk.pressControl(common.moreOptions);
  await walk.openScreen(visits.void.action, 'void', visits.void.title);
  await phone.getField(visits.void.reason).fill('Logged twice');
  await walk.openScreen(visits.void.action, 'voided', visits.void.notice);
});

test('a visit with conflicting edits, as its author', async ({
  startWalk,
  language,
}) => {
  const company = await createLongNamedCompany(language);
  const form = await publishTemplate(company, 'safetyWalk');
  const author = await createFieldUser(company, language);
  const visitId = await submitVisit(author, company, form, {
    ...(await createCustomerSite(
      company,
      LONG_NAMES.customer,
      LONG_NAMES.site,
    )),
    content: {answers: {hardHats: {value: 'fail', note: 'One is missing.'}}},
  });
  for (const editor of [author, company.admin]) {
    await applyOperation(editor, company, 'visit.edit', {
      visitId,
      baseRevision: 1,
      editedAt: new Date().toISOString(),
      changes: [
        {
          kind: 'note',
          key: 'hardHats',
          value: `${editor.displayName} brought a spare.`,
        },
      ],
    });
  }
  const walk = await startWalk(author);
  const {attachments, common, reports, visits} = walk.texts;
  await walk.inspectScreen('home-conflict', visits.conflict.title);
  await walk.visitScreen(visits.conflict.action, 'history');
  await walk.inspectTab('Visits', 'list-crew');
  await walk.pressControl(getFormTitle(form.definition, language));

  await walk.phone.updateDevice({isOnline: false});
  await walk.phone.openTab(visits.tabs.files);
  const name = 'Signed change order for the third floor.pdf';
  await walk.chooseFile(attachments.attach, {
    name,
    mimeType: 'application/pdf',
    buffer: Buffer.from('%PDF-1.7 truncated'),
  });
  await walk.inspectScreen('files', name);
  await walk.visitScreen(
    name,
    'pdf-unreadable',
    reports.viewer.unreadableTitle,
  );
  await walk.openScreen(common.edit, 'edit');
});
