import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {shallowEqual} from 'react-redux';
import {Banner} from '../../../components/ui';
import {selectErrors} from '../../../redux/formEditor/selectors';
import {useAppSelector} from '../../../redux/hooks';
import {describeError} from '../descriptions';

interface Props {
  stepId: string;
  fieldId?: string;
}

/**
 * Shows the errors that the element had when its sheet opened, until each is
 * fixed. One that appeared during typing would push the input down.
 */
export function ElementErrors({stepId, fieldId}: Props): ReactElement {
  const {t} = useTranslation();
  const messages = useAppSelector(
    state =>
      selectErrors(state)
        .filter(error => error.stepId === stepId && error.fieldId === fieldId)
        .map(error => describeError(t, error)),
    shallowEqual,
  );
  const [initialMessages] = useState(messages);
  return (
    <>
      {messages
        .filter(message => initialMessages.includes(message))
        .map(message => (
          <Banner key={message} tone="red" message={message} />
        ))}
    </>
  );
}
