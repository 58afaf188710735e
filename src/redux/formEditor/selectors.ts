import {createSelector} from '@reduxjs/toolkit';
import type {PublicationState} from '../../database/formDrafts/queries';
import {findDefinitionErrors} from '../../forms/definitionChecks';
import {listDefinitionChanges} from '../../forms/editing/changes';
import {listMissingTranslations} from '../../forms/editing/translations';
import {getFieldQuantities} from '../../forms/quantities';
import {ReferenceChecker} from '../../forms/referenceChecks';
import type {FormDefinition, Language} from '../../types';
import type {RootState} from '../store';
import type {OpenEditor} from './slice';

/** The state stays after its screen closes, so a closing screen can still read it. */
export function selectEditor({formEditor}: RootState): OpenEditor {
  if (!formEditor) {
    throw new Error('The form editor state is read before editorOpened');
  }
  return formEditor;
}

export function selectDefinition(state: RootState): FormDefinition {
  return selectEditor(state).draft.definition;
}

export function selectPublication(state: RootState): PublicationState {
  return selectEditor(state).publication;
}

export const selectReferences = createSelector(
  [selectDefinition],
  definition => new ReferenceChecker(definition),
);

export const selectQuantities = createSelector(
  [selectDefinition],
  getFieldQuantities,
);

export const selectErrors = createSelector(
  [selectDefinition, selectReferences],
  findDefinitionErrors,
);

export const selectMissingTranslations = createSelector(
  [selectDefinition],
  listMissingTranslations,
);

/** Empty for a form that was never published. */
export const selectChanges = createSelector(
  [
    (state: RootState) => selectPublication(state).baseVersion?.definition,
    selectDefinition,
  ],
  (base, definition) => (base ? listDefinitionChanges(base, definition) : []),
);

/** Counts the texts that lack `language`, or either language when it is omitted. */
export function countMissingTranslations(
  state: RootState,
  language?: Language,
): number {
  return selectMissingTranslations(state).filter(
    text => !language || text.language === language,
  ).length;
}
