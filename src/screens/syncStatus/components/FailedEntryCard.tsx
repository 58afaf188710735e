import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  Button,
  Card,
  ConfirmDialog,
  ListRow,
  Row,
  Text,
  useDisclosure,
  useErrorToast,
} from '../../../components/ui';
import {
  canDiscardOperation,
  discardOperation,
  retryOperation,
} from '../../../database/syncOps/writes';
import type {SyncEntry} from '../../../database/syncOverview/queries';
import {useSession} from '../../../session/hooks';
import {spacing} from '../../../theme';
import {useEntryDescription} from '../useEntryDescription';
import {useRemedy} from '../useRemedy';

interface Props {
  entry: SyncEntry;
}

export function FailedEntryCard({entry}: Props): ReactElement {
  const {syncOp, errorCode} = entry;
  const {t} = useTranslation();
  const session = useSession();
  const showError = useErrorToast();
  const {title, subtitle} = useEntryDescription(entry);
  const remedy = useRemedy(entry);
  const discardDialog = useDisclosure();

  async function retryEntry(): Promise<void> {
    if (syncOp) {
      await retryOperation(session, syncOp.id);
    }
    await session.media.retryFailedUploads();
  }

  return (
    <Card isAlert style={styles.card}>
      <ListRow
        icon="triangleAlert"
        tone="red"
        title={title}
        subtitle={subtitle}
      />
      <Text style={styles.reason}>
        {t([`errors.${errorCode ?? 'unexpected'}`, 'errors.unexpected'])}{' '}
        {t('syncStatus.staysSafe')}
      </Text>
      <Row align="stretch">
        <Button
          variant="secondary"
          isCompact
          isFlexible
          label={t('common.retry')}
          onPress={() => retryEntry().catch(showError)}
        />
        {remedy && <Button {...remedy} isCompact isFlexible />}
      </Row>
      {syncOp && canDiscardOperation(syncOp) && (
        <>
          <Button
            variant="text"
            label={t('syncStatus.discard.action')}
            onPress={discardDialog.open}
          />
          <ConfirmDialog
            isVisible={discardDialog.isVisible}
            onClose={discardDialog.close}
            title={t('syncStatus.discard.title')}
            message={t('syncStatus.discard.message')}
            confirmLabel={t('common.discard')}
            isDestructive
            onConfirm={() =>
              discardOperation(session, syncOp.id).catch(showError)
            }
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingTop: spacing.xs, gap: spacing.none},
  reason: {marginBottom: spacing.md},
});
