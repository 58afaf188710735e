import {useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button, Card, ErrorBanner, ListRow} from '../../../components/ui';
import {useSession} from '../../../session/hooks';
import {spacing} from '../../../theme';

interface Props {
  invitationCount: number;
}

/** Stands for the invitations that the server withholds until the email is verified. */
export function HiddenInvitationCard({invitationCount}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const session = useSession();
  const codeRequest = useMutation({
    mutationFn: () => session.api.client.requestEmailVerification(),
    onSuccess: () => navigation.navigate('VerifyEmail'),
  });

  return (
    <Card style={styles.card}>
      <ListRow
        icon="mail"
        tone="violet"
        title={t('companies.invitation.hidden', {count: invitationCount})}
        subtitle={t('companies.invitation.hiddenMessage')}
      />
      <ErrorBanner error={codeRequest.error} />
      <Button
        isCompact
        label={t('companies.invitation.verify')}
        isLoading={codeRequest.isPending}
        onPress={() => codeRequest.mutate()}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingTop: spacing.xs, gap: spacing.sm},
});
