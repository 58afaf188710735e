import {useMutation} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useExclusiveAction} from '../../hooks/useExclusiveAction';
import {useServices} from '../../services';
import {useSession} from '../../session/hooks';
import {colors} from '../../theme';
import type {CompanyRecord} from '../../types';
import {
  Button,
  Column,
  ConfirmDialog,
  ErrorBanner,
  HeroCard,
  Row,
  Text,
  useDisclosure,
} from '../ui';

const CODE_GROUP_LENGTH = 4;

interface Props {
  company: CompanyRecord;
}

function formatJoinCode(code: string): string {
  return `${code.slice(0, CODE_GROUP_LENGTH)} ${code.slice(CODE_GROUP_LENGTH)}`;
}

export function JoinCodeCard({company}: Props): ReactElement | null {
  const {t} = useTranslation();
  const {share} = useServices();
  const session = useSession();
  const replaceDialog = useDisclosure();
  const replacement = useMutation({
    mutationFn: async () => {
      await session.api.client.replaceJoinCode(company.id);
      await session.sync.runNow();
    },
    onSuccess: replaceDialog.close,
  });
  const shareCode = useExclusiveAction((code: string) =>
    share.shareText(
      t('members.joinCode.shareText', {
        company: company.name,
        code,
        lng: company.defaultLanguage,
      }),
    ),
  );
  if (!company.joinCode) {
    return null;
  }

  const formattedCode = formatJoinCode(company.joinCode);
  return (
    <HeroCard>
      <Column gap="xxs">
        <Text role="heading" variant="card" color={colors.textOnAccent}>
          {t('members.joinCode.title')}
        </Text>
        <Text
          selectable
          variant="display"
          color={colors.textOnAccent}
          style={styles.code}>
          {formattedCode}
        </Text>
        <Text variant="caption" color={colors.textOnAccentSecondary}>
          {t('members.joinCode.hint')}
        </Text>
      </Column>
      <Row>
        <Button
          variant="secondary"
          isCompact
          isFlexible
          icon="share"
          label={t('members.joinCode.share')}
          onPress={() => shareCode(formattedCode)}
        />
        <Button
          variant="secondary"
          isCompact
          label={t('members.joinCode.replace')}
          onPress={replaceDialog.open}
        />
      </Row>
      <ConfirmDialog
        isVisible={replaceDialog.isVisible}
        onClose={replaceDialog.close}
        onClosed={replacement.reset}
        title={t('members.joinCode.replaceTitle')}
        message={t('members.joinCode.replaceMessage')}
        confirmLabel={t('members.joinCode.replaceConfirm')}
        isLoading={replacement.isPending}
        onConfirm={() => replacement.mutate()}>
        <ErrorBanner error={replacement.error} />
      </ConfirmDialog>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  code: {letterSpacing: 2},
});
