import {v4 as createUuid} from 'uuid';
import type {FormPublishPayload} from '../../types';
import type {BatchExtension} from '../Batch';
import {queueOperations} from '../syncOps/queueOperations';
import type {WriteContext} from '../writeContext';
import {formsTable} from './table';

type Publication = Omit<FormPublishPayload, 'formVersionId'> & {
  formVersionId?: string;
};

/** Resolves with the id that the version has once the pull delivers it. */
export async function publishForm(
  context: WriteContext,
  companyId: string,
  {formVersionId = createUuid(), ...publication}: Publication,
  extendBatch?: BatchExtension,
): Promise<string> {
  await queueOperations(context, async batch => {
    await extendBatch?.(batch);
    return [
      {
        type: 'form.publish',
        companyId,
        payload: {...publication, formVersionId},
      },
    ];
  });
  return formVersionId;
}

export async function setFormArchived(
  context: WriteContext,
  formId: string,
  isArchived: boolean,
): Promise<void> {
  await queueOperations(context, async () => {
    const {companyId} = await context.database.requireRow(formsTable, formId);
    return [{type: 'form.archive', companyId, payload: {formId, isArchived}}];
  });
}
