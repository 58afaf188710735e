import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  ListSkeleton,
  Screen,
  ScreenHeader,
  ScreenScrollView,
} from '../../../components/ui';

interface Props {
  /** Replaces the skeleton once loading has failed. */
  children?: ReactNode;
}

export function LoadingScreen({
  children = <ListSkeleton />,
}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('formBuilder.forms.title')} />}>
      <ScreenScrollView>{children}</ScreenScrollView>
    </Screen>
  );
}
