import {randomUUID} from 'node:crypto';
import {buildAnswerKey} from '../../src/forms/answerKeys';
import {getFormTitle, getLabel} from '../../src/forms/labels';
import {buildAnswerPhoto} from '../../src/forms/testing/buildForm';
import {NANOMETERS_PER_UNIT} from '../../src/forms/units';
import {
  applyOperation,
  createCompany,
  createFieldUser,
  publishTemplate,
} from '../support/accounts';
import {createCustomerSite, submitVisit} from '../support/visits';
import {editPulledChanges, stopInterception} from './support/interception';
import {
  buildEncryptedPdf,
  createLongNamedCompany,
  findField,
  getStepLabel,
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
  await walk.inspectScreenAt('photos', visits.tabs.history);
  await walk.openScreen(photos.photoOf, 'photo-viewer');
  await walk.pressControl(common.close);
  await phone.openTab(visits.tabs.files);
  await walk.inspectScreenAt('files-empty', walk.texts.attachments.limits);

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

  await walk.phone.openTab(visits.tabs.photos);
  await walk.inspectScreenAt('photos-empty', visits.photos.emptyTitle);
  await walk.phone.updateDevice({isOnline: false});
  await walk.phone.openTab(visits.tabs.files);
  const name = 'Signed change order for the third floor.pdf';
  await walk.chooseFile(attachments.attach, {
    name,
    mimeType: 'application/pdf',
    buffer: Buffer.from('%PDF-1.7 truncated'),
  });
  await walk.inspectScreenAt('files', name);
  await walk.visitScreen(
    name,
    'pdf-unreadable',
    reports.viewer.unreadableTitle,
  );

  const encryptedPdf = buildEncryptedPdf();
  await walk.chooseFile(attachments.attach, encryptedPdf);
  await walk.openScreen(
    encryptedPdf.name,
    'pdf-password',
    reports.viewer.passwordTitle,
  );
  await walk.phone.getField(reports.viewer.password).fill('maple court');
  await walk.visitScreen(
    reports.viewer.open,
    'pdf-password-wrong',
    reports.viewer.wrongPassword,
  );

  await walk.openScreen(common.edit, 'edit');
  await walk.pressControl(getStepLabel(form, 'start', language));
  await walk.runner.enterValue(findField(form, 'workerCount'), 7);
  await walk.openScreen(common.close, 'discard-edit');
  await walk.phone.restartApp();
  await walk.inspectScreen('home-unsaved-edit', visits.unsavedEdit.title);
});

test('the reports sent to a customer', async ({startWalk, language}) => {
  const company = await createLongNamedCompany(language);
  const form = await publishTemplate(company, 'vehicleCheck');
  const visitId = await submitVisit(
    await createFieldUser(company),
    company,
    form,
  );
  const buildDelivery = (recipientEmail: string, refusalReason?: string) =>
    ({
      id: randomUUID(),
      visitId,
      sentBy: company.admin.id,
      recipientEmail,
      revision: 1,
      state: refusalReason ? 'refused' : 'sent',
      refusalReason: refusalReason ?? null,
      requestedAt: new Date().toISOString(),
      sentAt: null,
    }) as const;
  const walk = await startWalk();
  const {phone} = walk;
  const {common, reports, visits} = walk.texts;
  // The tests' mail server accepts every recipient.
  await editPulledChanges(phone, changes =>
    changes.visits.forEach(visit =>
      visit.reportDeliveries.push(
        buildDelivery('oak@example.com'),
        buildDelivery(LONG_NAMES.email, '550 Mailbox unavailable'),
      ),
    ),
  );
  await phone.signIn(company.admin.email);
  await phone.openTab(common.tabs.Visits);
  await walk.openScreen(
    getFormTitle(form.definition, language),
    'report-refused',
    reports.deliveries.notReceived,
  );
  await phone.openTab(visits.tabs.history);
  await walk.inspectScreenAt('report-deliveries', reports.deliveries.title);
  await stopInterception(phone);
});

test('the rooms of a measure, whose photo and file have not arrived', async ({
  startWalk,
  language,
}) => {
  const company = await createCompany();
  const form = await publishTemplate(company, 'measure');
  const author = await createFieldUser(company, language);
  const room = {id: randomUUID(), stepId: 'rooms', number: 1};
  const buildKey = (fieldId: string) => buildAnswerKey(fieldId, room.id);
  await submitVisit(author, company, form, {
    lat: null,
    lng: null,
    gpsAccuracyM: null,
    content: {
      instances: [room],
      lastInstanceNumbers: {rooms: 1},
      answers: {
        trades: {value: ['flooring']},
        [buildKey('roomName')]: {value: 'Kitchen'},
        [buildKey('roomLength')]: {value: 14.25 * NANOMETERS_PER_UNIT.ft},
        [buildKey('roomWidth')]: {value: 9 * NANOMETERS_PER_UNIT.ft},
      },
      photos: [buildAnswerPhoto(buildKey('roomPhotos'), randomUUID())],
      attachments: [
        {
          id: randomUUID(),
          fieldId: null,
          instanceId: null,
          fileName: 'Floor plan.pdf',
          sha256: '0'.repeat(64),
          sizeBytes: 240_000,
        },
      ],
    },
  });
  const walk = await startWalk(author);
  const {common, reports, visits} = walk.texts;
  await walk.phone.openTab(common.tabs.Visits);
  await walk.openScreen(getFormTitle(form.definition, language), 'measure');
  await walk.inspectScreenAt(
    'measure-room',
    getLabel(findField(form, 'roomLength'), language),
  );
  await walk.openScreen(
    reports.sharePdf,
    'share-pdf-missing-photo',
    reports.missingPhotos_one,
  );
  await walk.closeOverlay();
  await walk.pressControl(`${visits.tabs.files} 1`, 'tab');
  await walk.openScreen(
    'Floor plan.pdf',
    'pdf-not-arrived',
    reports.viewer.notReceivedTitle,
  );
});
