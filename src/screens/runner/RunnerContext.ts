import {createContext, type RefObject, useContext} from 'react';
import type {DraftChange} from './draftChanges';
import type {LengthText} from './hooks/useLengthText';
import type {QuestionFocus} from './questions';

/** Constant while a draft is open, so that reading it never renders a question again. */
export interface RunnerActions {
  draftId: string;
  saveChange: (change: DraftChange) => void;
  setFocus: (focus: QuestionFocus | null) => void;
  /** The input that the tape keypad types into. Its text is ahead of the rendered draft. */
  activeLengthRef: RefObject<LengthText | null>;
}

export const RunnerContext = createContext<RunnerActions | null>(null);

export function useRunnerActions(): RunnerActions {
  const actions = useContext(RunnerContext);
  if (!actions) {
    throw new Error('useRunnerActions requires a RunnerContext value');
  }
  return actions;
}
