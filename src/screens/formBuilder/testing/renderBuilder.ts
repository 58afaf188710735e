import {act, screen} from '@testing-library/react-native';
import {v4 as createUuid} from 'uuid';
import {formDraftsTable} from '../../../database/formDrafts/table';
import {getField, VAN_CHECK} from '../../../forms/testing/editedForms';
import {pressButton, pressRole} from '../../../testing/interactions';
import {buildPublishedForm} from '../../../testing/records';
import {renderApp} from '../../../testing/renderApp';
import {createTestSession} from '../../../testing/testSession';
import type {FormDefinition} from '../../../types';

/** Creates an offline admin whose company has published `definition` as version 1. */
export async function createBuilderSession(definition = VAN_CHECK) {
  const {form, formVersion, records} = buildPublishedForm(definition);
  const phone = await createTestSession({role: 'admin', records});
  const {database} = phone.session;

  // A write runs after the saves that are already queued.
  const waitForSave = () => act(() => database.writeBatch(() => {}));

  async function readSavedDefinition() {
    await waitForSave();
    const draft = await database.findRow(formDraftsTable, form.id);
    return draft?.definition ?? definition;
  }

  return {
    ...phone,
    formId: form.id,
    waitForSave,
    readSavedDefinition,
    readSavedField: async (fieldId: string) =>
      getField(await readSavedDefinition(), fieldId),
    buildSecondVersion(nextDefinition: FormDefinition, id = createUuid()) {
      return {
        forms: [{...form, currentVersion: 2, currentVersionId: id}],
        formVersions: [
          {...formVersion, id, version: 2, definition: nextDefinition},
        ],
      };
    },
  };
}

export async function renderEditor(definition = VAN_CHECK) {
  const phone = await createBuilderSession(definition);
  await renderApp(phone, 'FormEditor', {formId: phone.formId});
  await screen.findByRole('button', {name: 'Add step'});
  return phone;
}

/** Presses the row whose text starts with `title`. */
export function pressRow(title: string) {
  return pressButton(new RegExp(`^${title}`));
}

export async function chooseOption(label: string, option: string) {
  await pressRow(label);
  await pressRole('radio', new RegExp(`^${option}`));
}
