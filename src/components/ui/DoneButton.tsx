import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from './Button';

interface Props {
  onPress: () => void;
}

/** The footer button of a sheet or screen that has nothing left to save. */
export function DoneButton({onPress}: Props): ReactElement {
  const {t} = useTranslation();
  return <Button isFlexible label={t('common.done')} onPress={onPress} />;
}
