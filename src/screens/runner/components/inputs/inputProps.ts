import type {FieldFrameProps} from '../../../../components/ui';
import type {Question} from '../../questions';

export interface InputProps {
  question: Question;
  /** The label, and the message of a rule that the answer breaks. */
  frame: FieldFrameProps;
}
