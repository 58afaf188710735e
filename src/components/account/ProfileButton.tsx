import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAccount} from '../../session/hooks';
import {colors, sizes} from '../../theme';
import {Avatar, getInitials, Touchable} from '../ui';

export function ProfileButton(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {user} = useAccount();
  return (
    <Touchable
      aria-label={`${t('settings.profile')}: ${getInitials(user.displayName)}`}
      onPress={() => navigation.navigate('Settings')}>
      <Avatar
        name={user.displayName}
        size={sizes.touch}
        color={colors.accent}
      />
    </Touchable>
  );
}
