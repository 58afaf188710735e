import {screen} from '@testing-library/react-native';
import {createFormDraft} from '../../database/formDrafts/writes';
import {VAN_CHECK} from '../../forms/testing/editedForms';
import {pressButton} from '../../testing/interactions';
import {COMPANY_ID} from '../../testing/records';
import {renderApp} from '../../testing/renderApp';
import {createTestSession} from '../../testing/testSession';
import {createBuilderSession, pressRow} from './testing/renderBuilder';

const NEW_DRAFT = {templateKey: null, definition: VAN_CHECK};

describe('forms list', () => {
  it('archives a form and restores it', async () => {
    await renderApp(await createBuilderSession(), 'Forms');
    await pressButton('Options for Site check');
    await pressRow('Archive');
    expect(
      await screen.findByRole('heading', {name: 'Archived'}),
    ).toBeOnTheScreen();

    await pressButton('Options for Site check');
    await pressButton('Restore');

    expect(
      await screen.findByRole('heading', {name: 'Published'}),
    ).toBeOnTheScreen();
  });

  it('duplicates a form as a new draft', async () => {
    await renderApp(await createBuilderSession(), 'Forms');
    await pressButton('Options for Site check');

    await pressButton('Duplicate');

    expect(
      await screen.findByRole('heading', {name: 'Site check (copy)'}),
    ).toBeOnTheScreen();
    expect(
      screen.getByRole('button', {name: 'Publish version 1'}),
    ).toBeEnabled();
  });

  it('deletes a draft after a confirmation', async () => {
    const phone = await createTestSession({role: 'admin'});
    await createFormDraft(phone.session, COMPANY_ID, NEW_DRAFT);
    await renderApp(phone, 'Forms');

    await pressButton('Options for Site check');
    await pressButton('Delete draft');
    await pressButton('Delete');

    expect(await screen.findByText('No forms yet')).toBeOnTheScreen();
  });

  it('leaves out the drafts of another company', async () => {
    const phone = await createTestSession({role: 'admin'});
    await createFormDraft(phone.session, 'other-company', NEW_DRAFT);

    await renderApp(phone, 'Forms');

    expect(await screen.findByText('No forms yet')).toBeOnTheScreen();
  });
});
