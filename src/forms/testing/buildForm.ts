import type {
  FormDefinition,
  FormField,
  FormStep,
  VisitPhoto,
} from '../../types';
import {parseAnswerKey} from '../answerKeys';

export type FieldOutline = Pick<FormField, 'id' | 'type'> & Partial<FormField>;
export type StepOutline = Pick<FormStep, 'id'> &
  Partial<Omit<FormStep, 'fields'>> & {fields: FieldOutline[]};

export const ROOM_REPEAT = {itemLabelEn: 'Room', itemLabelEs: 'Cuarto'};

/** Builds a definition in which a step or field without a label is labeled with its id. */
export function buildForm(
  steps: StepOutline[],
  overrides: Partial<FormDefinition> = {},
): FormDefinition {
  return {
    titleEn: 'Site check',
    titleEs: 'Revisión de obra',
    icon: 'hardHat',
    tone: 'amber',
    customerRequirement: 'none',
    allowPassRemaining: true,
    steps: steps.map(step => ({
      labelEn: step.id,
      labelEs: '',
      ...step,
      fields: step.fields.map(
        field => ({labelEn: field.id, labelEs: '', ...field}) as FormField,
      ),
    })),
    ...overrides,
  };
}

export function buildAnswerPhoto(
  answerKey: string,
  id = answerKey,
): VisitPhoto {
  return {
    id,
    ...parseAnswerKey(answerKey),
    sha256: '0'.repeat(64),
    sizeBytes: 600_000,
    width: 2000,
    height: 1500,
    takenAt: '2027-01-08T15:00:00Z',
    lat: null,
    lng: null,
    source: 'camera',
    caption: '',
    markup: [],
  };
}
