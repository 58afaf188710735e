import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  EmptyState,
  Screen,
  ScreenHeader,
  ScreenScrollView,
} from '../../components/ui';
import type {RootScreenProps} from '../../navigation/routes';

export function UpdateRequiredScreen({
  navigation,
}: RootScreenProps<'UpdateRequired'>): ReactElement {
  const {t} = useTranslation();
  return (
    <Screen
      header={<ScreenHeader leading="close" title={t('startVisit.title')} />}>
      <ScreenScrollView>
        <EmptyState
          icon="refreshCw"
          tone="amber"
          title={t('startVisit.update.title')}
          message={t('startVisit.update.message')}
          action={{label: t('common.back'), onPress: navigation.goBack}}
        />
      </ScreenScrollView>
    </Screen>
  );
}
