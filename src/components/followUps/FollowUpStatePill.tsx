import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {FollowUpState} from '../../types';
import {Pill} from '../ui';

export const FOLLOW_UP_STATES: FollowUpState[] = [
  'open',
  'in_progress',
  'closed',
];

export const STATE_APPEARANCES = {
  open: {tone: 'amber', icon: 'flag'},
  in_progress: {tone: 'blue', icon: 'wrench'},
  closed: {tone: 'green', icon: 'check'},
} as const;

interface Props {
  state: FollowUpState;
}

export function FollowUpStatePill({state}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <Pill
      {...STATE_APPEARANCES[state]}
      label={t(`followUps.states.${state}`)}
    />
  );
}
