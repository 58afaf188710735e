import {useMutation} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useRoleLabel} from '../../../components/company/useRoleLabel';
import {
  Button,
  Card,
  ErrorBanner,
  ListRow,
  Row,
  useDisclosure,
} from '../../../components/ui';
import {useSession} from '../../../session/hooks';
import {spacing} from '../../../theme';
import type {MembershipSummary} from '../../../types';
import {EndMembershipDialog} from './EndMembershipDialog';

interface Props {
  invitation: MembershipSummary;
}

export function InvitationCard({invitation}: Props): ReactElement {
  const {t} = useTranslation();
  const session = useSession();
  const getRoleLabel = useRoleLabel();
  const declineDialog = useDisclosure();
  const acceptance = useMutation({
    mutationFn: async () => {
      await session.api.client.acceptInvitation(invitation.id);
      await session.refreshAccount();
      session.selectCompany(invitation.companyId);
    },
  });

  return (
    <Card style={styles.card}>
      <ListRow
        icon="mail"
        tone="violet"
        title={invitation.companyName}
        subtitle={t('companies.invitation.role', {
          role: getRoleLabel(invitation),
        })}
      />
      <ErrorBanner error={acceptance.error} />
      <Row>
        <Button
          variant="secondary"
          isCompact
          isFlexible
          label={t('companies.invitation.decline')}
          onPress={declineDialog.open}
        />
        <Button
          isCompact
          isFlexible
          label={t('companies.invitation.accept')}
          isLoading={acceptance.isPending}
          onPress={() => acceptance.mutate()}
        />
      </Row>
      <EndMembershipDialog
        membershipId={invitation.id}
        disclosure={declineDialog}
        title={t('companies.invitation.declineTitle')}
        message={t('companies.invitation.declineMessage', {
          company: invitation.companyName,
        })}
        confirmLabel={t('companies.invitation.decline')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingTop: spacing.xs, gap: spacing.sm},
});
