import {
  createSlice,
  freeze,
  original,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type {
  PublicationState,
  WorkingCopy,
} from '../../database/formDrafts/queries';
import type {FormDraft} from '../../database/formDrafts/table';
import {applyEdit, type DefinitionEdit} from '../../forms/editing/edits';
import {isBlankOption} from '../../forms/editing/options';
import {listFields} from '../../forms/fields';
import type {FormDefinition, FormField, FormStep, Language} from '../../types';

const MAX_UNDO_COUNT = 100;

export interface EditorSheet {
  /** The translations view is a screen, but groups its edits as a sheet does. */
  kind: 'form' | 'step' | 'field' | 'translation';
  /** The step or field. */
  elementId?: string;
  isChoosingType?: boolean;
  /** The element was inserted for this sheet. */
  isNew?: boolean;
}

export interface OpenEditor {
  draft: FormDraft;
  publication: PublicationState;
  undoStack: FormDefinition[];
  redoStack: FormDefinition[];
  /** True while further changes in the open sheet join the last undo step. */
  isGroupingEdits: boolean;
  /** The language in which the outline shows labels. */
  language: Language;
  expandedStepIds: Record<string, boolean>;
  sheet: EditorSheet | null;
}

const initialState = null as OpenEditor | null;

function hasUserInput(element: FormStep | FormField): boolean {
  const texts =
    'type' in element
      ? [element.labelEn, element.labelEs, element.helpEn, element.helpEs]
      : [element.labelEn, element.labelEs];
  return (
    texts.some(text => text?.trim()) ||
    Boolean(element.visibleWhen) ||
    ('repeat' in element && Boolean(element.repeat)) ||
    ('options' in element && !element.options.every(isBlankOption)) ||
    ('calculation' in element && element.calculation.operands.length > 0)
  );
}

/** Wraps a reducer that has nothing to do while no form is open. */
function reduceOpenEditor<Payload>(
  reduceEditor: (editor: OpenEditor, payload: Payload) => void,
) {
  return (
    state: OpenEditor | null,
    {payload}: PayloadAction<Payload>,
  ): void => {
    if (state) {
      reduceEditor(state, payload);
    }
  };
}

function restoreDefinition(
  editor: OpenEditor,
  source: FormDefinition[],
  target: FormDefinition[],
): void {
  const definition = source.pop();
  if (definition) {
    target.push(editor.draft.definition);
    editor.draft.definition = definition;
    editor.isGroupingEdits = false;
    editor.sheet = null;
  }
}

/** The form that is open in the builder, with its undo history. The database holds the saved copy. */
export const formEditorSlice = createSlice({
  name: 'formEditor',
  initialState,
  reducers: {
    editorOpened(
      _state,
      {payload}: PayloadAction<WorkingCopy & {language: Language}>,
    ): OpenEditor {
      const {draft, publication, language} = payload;
      const {titleEn, titleEs, steps} = draft.definition;
      // Immer does not freeze a state that replaces null.
      return {
        ...freeze({draft, publication}, true),
        undoStack: [],
        redoStack: [],
        isGroupingEdits: false,
        language,
        expandedStepIds: Object.fromEntries(
          steps.map(({id}) => [id, steps.length === 1]),
        ),
        sheet: titleEn || titleEs ? null : {kind: 'form'},
      };
    },
    publicationChanged: reduceOpenEditor<PublicationState>(
      (editor, publication) => {
        editor.publication = publication;
      },
    ),
    draftQueued: reduceOpenEditor<FormDraft>(
      (editor, {baseVersion, queuedVersionId}) => {
        Object.assign(editor.draft, {baseVersion, queuedVersionId});
      },
    ),
    // Undoing past this point would drop the other admin's changes from the draft.
    draftRebased: reduceOpenEditor<FormDraft>((editor, draft) => {
      editor.draft = draft;
      editor.publication.baseVersion = editor.publication.currentVersion;
      editor.undoStack = [];
      editor.redoStack = [];
    }),
    definitionEdited: reduceOpenEditor<DefinitionEdit>((editor, edit) => {
      // Reading a long form through Immer's proxies would cost more than the edit.
      const {definition} = original(editor.draft) ?? editor.draft;
      const canGroup = editor.sheet !== null && edit.kind.startsWith('change');
      if (!(canGroup && editor.isGroupingEdits)) {
        editor.undoStack.push(definition);
        editor.undoStack.splice(0, editor.undoStack.length - MAX_UNDO_COUNT);
      }
      editor.draft.definition = applyEdit(definition, edit);
      editor.redoStack = [];
      editor.isGroupingEdits = canGroup;
    }),
    editUndone: reduceOpenEditor<void>(editor =>
      restoreDefinition(editor, editor.undoStack, editor.redoStack),
    ),
    editRedone: reduceOpenEditor<void>(editor =>
      restoreDefinition(editor, editor.redoStack, editor.undoStack),
    ),
    sheetOpened: reduceOpenEditor<EditorSheet>((editor, sheet) => {
      editor.sheet = sheet;
      editor.isGroupingEdits = Boolean(sheet.isNew);
    }),
    typeChoiceToggled: reduceOpenEditor<void>(({sheet}) => {
      if (sheet) {
        sheet.isChoosingType = !sheet.isChoosingType;
      }
    }),
    /** A new element or an option that was left blank is removed again. */
    sheetClosed: reduceOpenEditor<void>(editor => {
      const {sheet, draft, isGroupingEdits} = original(editor) ?? editor;
      const elements =
        sheet?.kind === 'step'
          ? draft.definition.steps
          : listFields(draft.definition);
      const element = elements.find(({id}) => id === sheet?.elementId);
      if (
        sheet?.isNew &&
        isGroupingEdits &&
        element &&
        !hasUserInput(element)
      ) {
        restoreDefinition(editor, editor.undoStack, []);
      } else if (
        element &&
        'options' in element &&
        element.options.some(isBlankOption)
      ) {
        const options = element.options.filter(
          option => !isBlankOption(option),
        );
        editor.draft.definition = applyEdit(draft.definition, {
          kind: 'changeField',
          field: {...element, options},
        });
      }
      editor.sheet = null;
    }),
    stepExpanded: reduceOpenEditor<string>((editor, stepId) => {
      editor.expandedStepIds[stepId] = true;
    }),
    stepCollapsed: reduceOpenEditor<string>((editor, stepId) => {
      editor.expandedStepIds[stepId] = false;
    }),
    languageSelected: reduceOpenEditor<Language>((editor, language) => {
      editor.language = language;
    }),
  },
});

export const {
  definitionEdited,
  draftQueued,
  draftRebased,
  editorOpened,
  editRedone,
  editUndone,
  languageSelected,
  publicationChanged,
  sheetClosed,
  sheetOpened,
  stepCollapsed,
  stepExpanded,
  typeChoiceToggled,
} = formEditorSlice.actions;
