import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../components/ui';
import {usePermission} from '../../session/hooks';

/** Renders nothing unless the user is an admin. */
export function ImportCustomersButton(): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return usePermission('manageCompany') ? (
    <IconButton
      icon="fileSpreadsheet"
      label={t('customerImport.title')}
      onPress={() => navigation.navigate('ImportCustomers')}
    />
  ) : null;
}
