import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  useCurrentCompanyId,
  useMemberships,
  useSession,
} from '../../session/hooks';
import {
  BottomSheet,
  Divider,
  ListRow,
  OptionRow,
  type OverlayProps,
  useActionAfterClose,
} from '../ui';
import {InvitationCountPill} from './InvitationCountPill';
import {useRoleLabel} from './useRoleLabel';

export function CompanySwitchSheet({
  isVisible,
  onClose,
}: Omit<OverlayProps, 'onClosed'>): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const session = useSession();
  const memberships = useMemberships();
  const currentCompanyId = useCurrentCompanyId();
  const getRoleLabel = useRoleLabel();
  const {closeThenRun, runPendingAction} = useActionAfterClose(onClose);

  return (
    <BottomSheet
      isVisible={isVisible}
      onClose={onClose}
      onClosed={runPendingAction}
      title={t('companies.switch.title')}>
      <View role="radiogroup" aria-label={t('companies.title')}>
        {memberships.map(membership => (
          <OptionRow
            key={membership.id}
            icon="building"
            title={membership.companyName}
            subtitle={getRoleLabel(membership)}
            isSelected={membership.companyId === currentCompanyId}
            onPress={() =>
              closeThenRun(() => session.selectCompany(membership.companyId))
            }
          />
        ))}
      </View>
      <Divider />
      <ListRow
        icon="plus"
        tone="gray"
        title={t('companies.switch.manage')}
        badge={<InvitationCountPill />}
        onPress={() => closeThenRun(() => navigation.navigate('Companies'))}
      />
    </BottomSheet>
  );
}
