import {act, screen} from '@testing-library/react-native';
import {
  buildFieldChange,
  buildFieldInsertion,
  editVanCheck,
  listOutline,
  VAN_CHECK,
} from '../../forms/testing/editedForms';
import {pressButton} from '../../testing/interactions';
import {renderApp} from '../../testing/renderApp';
import {
  listQueuedOperations,
  type TestSession,
} from '../../testing/testSession';
import type {FormPublishPayload} from '../../types';
import {
  createBuilderSession,
  pressRow,
  renderEditor,
} from './testing/renderBuilder';

async function deleteTiresAndOpenPublish() {
  await pressRow('1 · outside');
  await pressRow('tires');
  await pressButton('Delete question');
  await pressButton('Publish version 2');
}

async function confirmPublish({session}: TestSession) {
  await pressButton('Publish now');
  await screen.findByRole('heading', {name: 'Forms'});
  const operations = await listQueuedOperations(session);
  expect(operations).toHaveLength(1);
  return operations[0]!.payload as FormPublishPayload;
}

describe('publishing a form', () => {
  it('shows what changed and queues the version offline', async () => {
    const phone = await renderEditor();
    await deleteTiresAndOpenPublish();
    expect(await screen.findByText('Question · Removed')).toBeOnTheScreen();

    const payload = await confirmPublish(phone);

    expect(payload.baseVersion).toBe(1);
    expect(await screen.findByText('Waiting to send')).toBeOnTheScreen();
  });

  it('stops on a rule whose question was deleted, one tap from its cause', async () => {
    const visibleWhen = {
      fieldId: 'tires',
      rule: {op: 'equals', value: 'fail'},
    } as const;
    await renderEditor(editVanCheck(buildFieldChange('horn', {visibleWhen})));
    await deleteTiresAndOpenPublish();
    expect(
      await screen.findByRole('button', {name: '1 thing to fix'}),
    ).toBeDisabled();

    await pressRow('horn');
    await pressRow('Show only when');
    await pressButton('Remove');
    await pressButton('Done');

    expect(screen.getByRole('button', {name: 'Publish now'})).toBeEnabled();
  });

  it('has no unpublished changes once its version arrives', async () => {
    const phone = await renderEditor();
    await deleteTiresAndOpenPublish();
    const {definition, formVersionId} = await confirmPublish(phone);

    phone.server.addPages(phone.buildSecondVersion(definition, formVersionId));
    await act(phone.syncNow);
    await pressButton(/Version 2 · 0 visits/);

    expect(
      await screen.findByRole('button', {name: 'No changes to publish'}),
    ).toBeDisabled();
  });

  it('keeps the work of both admins after a conflict', async () => {
    const phone = await renderEditor();
    await deleteTiresAndOpenPublish();
    await confirmPublish(phone);
    phone.server.getOperationError = () => 'versionConflict';
    phone.server.addPages(
      phone.buildSecondVersion(
        editVanCheck(buildFieldInsertion('plate', 'cab', 0)),
      ),
    );
    await act(phone.syncNow);
    await act(() => phone.services.device.setOnline(false));

    await pressButton(/Not published/);
    await pressButton('Combine both');
    await screen.findByText('Version 2 · 1 unpublished change');
    await pressButton('Publish version 3');
    const {baseVersion, definition} = await confirmPublish(phone);

    expect(baseVersion).toBe(2);
    expect(listOutline(definition)).toEqual([
      'outside: lights mirrors',
      'cab: plate horn fuel',
    ]);
  });

  it('reports a version that another admin publishes while it is open', async () => {
    const phone = await renderEditor();
    await deleteTiresAndOpenPublish();

    await act(() =>
      phone.receiveChanges(
        phone.buildSecondVersion(
          editVanCheck(buildFieldInsertion('plate', 'cab', 0)),
        ),
      ),
    );

    expect(
      await screen.findByRole('button', {name: 'Combine both'}),
    ).toBeOnTheScreen();
  });

  it('restores an old version as a draft on the current one', async () => {
    const phone = await createBuilderSession();
    await phone.receiveChanges(
      phone.buildSecondVersion(
        editVanCheck({kind: 'deleteField', fieldId: 'horn'}),
      ),
    );
    await renderApp(phone, 'FormEditor', {formId: phone.formId});

    await pressButton('More options');
    await pressButton('Versions');
    await pressRow('Version 1');
    await pressButton('Restore as a draft');

    expect(
      await screen.findByText('Version 2 · 1 unpublished change'),
    ).toBeOnTheScreen();
    expect(await phone.readSavedDefinition()).toEqual(VAN_CHECK);
  });
});
