import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../ui';

export function SearchButton(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="search"
      label={t('search.title')}
      onPress={() => navigation.navigate('Search')}
    />
  );
}
