import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useCurrentMembership} from '../../session/hooks';
import {sizes} from '../../theme';
import {ProfileButton} from '../account/ProfileButton';
import {Icon, Row, surfaces, Text, Touchable, useDisclosure} from '../ui';
import {CompanySwitchSheet} from './CompanySwitchSheet';
import {useRoleLabel} from './useRoleLabel';

interface Props {
  /** Shown before the avatar, such as the search button. */
  action?: ReactNode;
}

export function CompanyHeader({action}: Props): ReactElement | null {
  const {t} = useTranslation();
  const membership = useCurrentMembership();
  const getRoleLabel = useRoleLabel();
  const sheet = useDisclosure();
  if (!membership) {
    return null;
  }

  const role = getRoleLabel(membership);
  return (
    <Row style={surfaces.header}>
      <Touchable
        aria-label={t('companies.switch.label', {
          company: membership.companyName,
          role,
        })}
        onPress={sheet.open}
        style={styles.switcher}>
        <Row gap="xs">
          <Text variant="card" numberOfLines={1}>
            {membership.companyName}
          </Text>
          <Icon name="chevronDown" size={18} />
        </Row>
        <Text variant="caption" numberOfLines={1}>
          {role}
        </Text>
      </Touchable>
      {action}
      <ProfileButton />
      <CompanySwitchSheet isVisible={sheet.isVisible} onClose={sheet.close} />
    </Row>
  );
}

const styles = StyleSheet.create({
  switcher: {flex: 1, minHeight: sizes.touch, justifyContent: 'center'},
});
