import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useSyncStatus} from '../../session/hooks';
import {Banner} from '../ui';

/** Renders nothing while the session is valid. */
export function SessionExpiredBanner(): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {isSessionExpired} = useSyncStatus();
  if (!isSessionExpired) {
    return null;
  }
  return (
    <Banner
      tone="amber"
      icon="keyRound"
      title={t('auth.expired.heading')}
      message={t('auth.expired.message')}
      action={{
        label: t('auth.expired.title'),
        onPress: () => navigation.navigate('SessionExpired'),
      }}
    />
  );
}
