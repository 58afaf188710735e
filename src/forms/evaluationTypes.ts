import type {AnswerValue, FormField, FormStep, RepeatInstance} from '../types';
import type {Quantity} from './quantities';

export type AnswerError = 'required' | 'belowMin' | 'aboveMax' | 'notInteger';

/** A visible field, outside repeats or in one instance. */
export interface EvaluatedAnswer {
  key: string;
  field: FormField;
  step: FormStep;
  instance: RepeatInstance | null;
  /** Null when blank. For photos and attachments, their count. */
  value: AnswerValue;
  note: string | null;
  quantity: Quantity | null;
  isBad: boolean;
  error: AnswerError | null;
}

/** The answers of a plain step, or of one instance of a repeating step. */
export interface EvaluatedSection {
  step: FormStep;
  instance: RepeatInstance | null;
  answers: EvaluatedAnswer[];
}

export interface EvaluatedStep {
  step: FormStep;
  sections: EvaluatedSection[];
  missingInstanceCount: number;
}

/** The visible steps and answers, in form order. */
export interface VisitEvaluation {
  steps: EvaluatedStep[];
  answers: ReadonlyMap<string, EvaluatedAnswer>;
  badAnswers: EvaluatedAnswer[];
  isComplete: boolean;
}
