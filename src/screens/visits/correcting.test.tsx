import {screen, waitFor} from '@testing-library/react-native';
import {v4 as createUuid} from 'uuid';
import {startEditDraft, updateDraft} from '../../database/drafts/writes';
import {buildForm, ROOM_REPEAT} from '../../forms/testing/buildForm';
import {FileTooLargeError} from '../../services';
import {MAX_ATTACHMENT_BYTES} from '../../sync/media/limits';
import {fillField, pressButton, pressRole} from '../../testing/interactions';
import {buildContent, USER_ID} from '../../testing/records';
import {renderApp} from '../../testing/renderApp';
import {
  listQueuedOperations,
  type TestSession,
} from '../../testing/testSession';
import {pressAction, renderRunner} from '../runner/testing/renderRunner';
import {
  createSessionWithVisit,
  findGroup,
  MANAGER_ID,
  renderVisit,
} from './testing/renderVisit';

const PICKED_FILE = {root: 'cache', path: 'picked/document'} as const;

async function attachFile({services}: TestSession, content = '%PDF-1.7 plan') {
  services.device.writeFile(PICKED_FILE, content);
  services.documentPicker.pickDocument.mockResolvedValue({
    file: PICKED_FILE,
    fileName: 'Plan.pdf',
    sizeBytes: content.length,
  });
  await pressButton('Attach PDF');
}

function buildContentWithFiles(fileCount: number) {
  const attachments = Array.from({length: fileCount}, (_, index) => ({
    id: createUuid(),
    fieldId: null,
    instanceId: null,
    fileName: `Sheet ${index + 1}.pdf`,
    sha256: '0'.repeat(64),
    sizeBytes: 1000,
  }));
  return {...buildContent(), attachments};
}

async function listQueuedChanges({session}: TestSession) {
  const operations = await listQueuedOperations(session);
  return operations.flatMap(({type, payload}) =>
    type === 'visit.edit' ? payload.changes : [],
  );
}

describe('editing', () => {
  it.each([
    {role: 'field', userId: USER_ID, canEdit: true},
    {role: 'field', userId: MANAGER_ID, canEdit: false},
    {role: 'manager', userId: MANAGER_ID, canEdit: true},
    {role: 'viewer', userId: USER_ID, canEdit: false},
  ] as const)(
    'is offered ($canEdit) to role $role on a visit by $userId',
    async ({role, userId, canEdit}) => {
      await renderVisit({userId}, {role});

      expect(screen.queryByRole('button', {name: 'Edit'}) !== null).toBe(
        canEdit,
      );
    },
  );

  it('opens at the item whose Edit button was pressed', async () => {
    const definition = buildForm([
      {id: 'Rooms', repeat: ROOM_REPEAT, fields: [{id: 'Name', type: 'text'}]},
    ]);
    const instances = [1, 2].map(number => ({
      id: createUuid(),
      stepId: 'Rooms',
      number,
    }));
    const values = {[`Name:${instances[1]!.id}`]: 'Pantry'};
    await renderVisit(
      {content: {...buildContent(values), instances}},
      {definition},
    );

    await pressButton('Edit Room 2');

    expect(await screen.findByDisplayValue('Pantry')).toBeOnTheScreen();
  });

  it('resumes from Home after a restart, and saves one revision', async () => {
    const phone = await createSessionWithVisit();
    const draftId = await startEditDraft(phone.session, phone.visit.id);
    await updateDraft(phone.session, draftId, () => ({workOrder: 'WO-7'}));
    const restartedPhone = await phone.restartApp();
    await renderApp(restartedPhone);

    await pressButton('Finish editing');
    await pressAction('Save changes');

    await screen.findByText('Changes saved');
    expect(await listQueuedChanges(restartedPhone)).toEqual([
      {kind: 'header', key: 'workOrder', value: 'WO-7'},
    ]);
  });
});

describe('voiding', () => {
  async function openVoidSheet() {
    const phone = await renderVisit({}, {role: 'manager'});
    await pressButton('More options');
    await pressButton(/Void visit/);
    await screen.findByLabelText('Reason');
    return phone;
  }

  it('records the reason', async () => {
    const phone = await openVoidSheet();
    await fillField('Reason', ' Logged twice ');

    await pressButton('Void visit');

    await screen.findByText('This visit was voided');
    expect(await listQueuedChanges(phone)).toEqual([
      {kind: 'header', key: 'voidReason', value: 'Logged twice'},
    ]);
  });

  it('refuses a blank reason', async () => {
    const phone = await openVoidSheet();
    await fillField('Reason', '  ');

    await pressButton('Void visit');

    await screen.findByText('Say why this visit is void.');
    expect(await listQueuedChanges(phone)).toEqual([]);
  });

  it('is undone by restoring the visit', async () => {
    const phone = await renderVisit(
      {voidReason: 'Logged twice'},
      {role: 'manager'},
    );

    await pressButton('Restore visit');

    await screen.findByRole('button', {name: 'Edit'});
    expect(await listQueuedChanges(phone)).toEqual([
      {kind: 'header', key: 'voidReason', value: null},
    ]);
  });

  it('is not offered to the author', async () => {
    await renderVisit({userId: USER_ID}, {role: 'field'});

    await pressButton('More options');

    await screen.findByRole('button', {name: 'Attach PDF'});
    expect(screen.queryByText('Void visit')).toBeNull();
  });
});

describe('attaching to a submitted visit', () => {
  it('makes a revision that waits for signal', async () => {
    await attachFile(await renderVisit({}, {tab: 'files'}));
    await screen.findByText('Attached Plan.pdf');

    await pressRole('tab', 'History');

    const revision = await findGroup('Revision 2');
    expect(revision.getByLabelText('After: Plan.pdf')).toBeOnTheScreen();
    expect(revision.getByText('Waiting to send')).toBeOnTheScreen();
  });

  it('refuses a file that is a PDF by name only, and deletes its copy', async () => {
    const phone = await renderVisit({}, {tab: 'files'});

    await attachFile(phone, '<html>Sign in</html>');

    await screen.findByText(/That file isn’t a PDF/);
    expect(await listQueuedChanges(phone)).toEqual([]);
    expect(await phone.services.files.exists(PICKED_FILE)).toBe(false);
  });

  it('names the limit when a file is too large', async () => {
    const {services} = await renderVisit({}, {tab: 'files'});
    services.documentPicker.pickDocument.mockRejectedValue(
      new FileTooLargeError(MAX_ATTACHMENT_BYTES + 1, MAX_ATTACHMENT_BYTES),
    );

    await pressButton('Attach PDF');

    expect(
      await screen.findByText(/That file is over 20 MB/),
    ).toBeOnTheScreen();
  });

  it('refuses an eleventh file before opening the picker', async () => {
    const phone = await renderVisit(
      {content: buildContentWithFiles(10)},
      {tab: 'files'},
    );

    await attachFile(phone);

    await screen.findByText(/A visit holds up to 10 PDFs/);
    expect(phone.services.documentPicker.pickDocument).not.toHaveBeenCalled();
  });

  it('brings a removed file back with Undo', async () => {
    await renderVisit({content: buildContentWithFiles(1)}, {tab: 'files'});
    await pressButton('Remove Sheet 1.pdf');
    await screen.findByRole('tab', {name: 'Files'});

    await pressButton('Undo');

    expect(await screen.findByRole('tab', {name: 'Files 1'})).toBeOnTheScreen();
  });
});

describe('an attachment question', () => {
  const definition = buildForm([
    {
      id: 'Papers',
      fields: [{id: 'Permit', type: 'attachment', required: true}],
    },
  ]);

  it('is answered by attaching a PDF', async () => {
    const phone = await renderRunner(definition);

    await attachFile(phone);

    await screen.findByRole('button', {name: 'Review'});
    const draft = await phone.session.drafts.findDraft(phone.draftId);
    expect(draft?.content.attachments).toMatchObject([
      {fieldId: 'Permit', fileName: 'Plan.pdf', sizeBytes: 13},
    ]);
  });

  it('is unanswered again once its file is removed', async () => {
    await attachFile(await renderRunner(definition));

    await pressButton('Remove Plan.pdf');

    await waitFor(() =>
      expect(
        screen.getByRole('button', {name: '1 answer left'}),
      ).toBeOnTheScreen(),
    );
  });

  it('counts the files of the whole visit toward the limit', async () => {
    await attachFile(
      await renderRunner(definition, {content: buildContentWithFiles(10)}),
    );

    expect(
      await screen.findByText(/A visit holds up to 10 PDFs/),
    ).toBeOnTheScreen();
  });
});
