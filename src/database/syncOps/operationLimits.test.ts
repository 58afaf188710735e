import openApi from '../../../server/openapi.json';
import {ATTACHMENT_LIMITS} from '../../components/attachments/useAttachPdf';
import {createEmptyContent, MAX_ANSWER_TEXT_LENGTH} from '../../forms/content';
import * as formLimits from '../../forms/definitionLimits';
import {MAX_INSTANCE_COUNT} from '../../forms/instances';
import {getErrorKey} from '../../i18n/useErrorMessage';
import {MAX_SHAPE_COUNT} from '../../screens/photos/markupShapes';
import * as mediaLimits from '../../sync/media/limits';
import {buildContent, buildDefinition} from '../../testing/records';
import {listQueuedOperations} from '../../testing/testSession';
import {createSessionWithForm} from '../../testing/visits';
import {MAX_NAME_LENGTH} from '../../validation/rules';
import {submitDraft} from '../drafts/writes';
import {editVisit} from '../visits/writes';
import {
  LimitExceededError,
  MAX_ANSWER_COUNT,
  MAX_CHANGE_COUNT,
} from './operationLimits';

const SCHEMAS: Record<string, any> = openApi.components.schemas;

function buildAnswers(count: number, value: string) {
  const entries = Array.from({length: count}, (_, index) => [
    `field${index}`,
    value,
  ]);
  return buildContent(Object.fromEntries(entries));
}

it.each([
  ['CustomerCreatePayload', 'name', MAX_NAME_LENGTH],
  ['FollowUpNotePayload', 'text', MAX_ANSWER_TEXT_LENGTH],
  ['FollowUpNotePayload', 'photos', mediaLimits.MAX_NOTE_PHOTO_COUNT],
  ['VisitContent', 'answers', MAX_ANSWER_COUNT],
  ['VisitContent', 'instances', MAX_INSTANCE_COUNT],
  ['VisitContent', 'photos', mediaLimits.MAX_VISIT_PHOTO_COUNT],
  ['VisitContent', 'attachments', ATTACHMENT_LIMITS.maxCount],
  ['VisitEditPayload', 'changes', MAX_CHANGE_COUNT],
  ['VisitPhoto', 'sizeBytes', mediaLimits.MAX_PHOTO_BYTES],
  ['VisitPhoto', 'markup', MAX_SHAPE_COUNT],
  ['Attachment', 'sizeBytes', mediaLimits.MAX_ATTACHMENT_BYTES],
  ['FormDefinition', 'steps', formLimits.MAX_STEP_COUNT],
  ['FormStep', 'fields', formLimits.MAX_FIELD_COUNT],
  ['ChoiceField', 'labelEn', formLimits.MAX_LABEL_LENGTH],
  ['ChoiceField', 'helpEn', formLimits.MAX_HELP_LENGTH],
  ['ChoiceField', 'options', formLimits.MAX_OPTION_COUNT],
  ['Calculation', 'operands', formLimits.MAX_OPERAND_COUNT],
  ['Repeat', 'minCount', formLimits.MAX_REQUIRED_INSTANCE_COUNT],
])('limits %s.%s as the server does', (schemaName, key, limit) => {
  const {maxLength, maxItems, maxProperties, maximum} =
    SCHEMAS[schemaName].properties[key];

  expect(maxLength ?? maxItems ?? maxProperties ?? maximum).toBe(limit);
});

it('queues a visit of 8 MB', async () => {
  const {session, submitVisit} = await createSessionWithForm();

  await submitVisit({content: buildAnswers(800, 'a'.repeat(10_000))});

  expect(await listQueuedOperations(session)).toHaveLength(1);
});

it.each([
  ['9 MB in UTF-8', 300, '″'.repeat(10_000)],
  ['20,001 answers', 20_001, 'pass'],
])('keeps a visit of %s as a draft, and says why', async (_, count, value) => {
  const {session, startVisit} = await createSessionWithForm();
  const draftId = await startVisit({content: buildAnswers(count, value)});

  const errorKey = await submitDraft(session, draftId).catch(getErrorKey);

  expect(errorKey).toBe('limitExceeded');
  expect(await session.drafts.findDraft(draftId)).not.toBeNull();
  expect(await listQueuedOperations(session)).toEqual([]);
});

it('refuses 1,000 instances of a step with 101 fields', async () => {
  const [step] = buildDefinition().steps;
  const repeat = {itemLabelEn: 'Item', itemLabelEs: ''};
  const fields = Array(101).fill(step!.fields[0]);
  const {submitVisit} = await createSessionWithForm({
    definition: {...buildDefinition(), steps: [{...step!, repeat, fields}]},
  });
  const instances = Array(1000).fill({id: 'item', stepId: step!.id, number: 1});

  await expect(
    submitVisit({content: {...createEmptyContent(), instances}}),
  ).rejects.toThrow('101000 questions');
});

it('refuses an edit of 20,001 changes', async () => {
  const {session, submitVisit} = await createSessionWithForm();
  const changes = Array.from(
    {length: 20_001},
    (_, index) =>
      ({kind: 'note', key: `field${index}`, value: 'Loose'}) as const,
  );

  await expect(
    editVisit(session, await submitVisit(), changes),
  ).rejects.toThrow(LimitExceededError);
});
