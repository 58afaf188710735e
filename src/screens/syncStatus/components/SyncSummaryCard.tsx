import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {getSyncHeadline} from '../../../components/sync/syncHeadline';
import {
  Column,
  HeroCard,
  Icon,
  ProgressBar,
  Row,
  Text,
} from '../../../components/ui';
import type {SyncOverview} from '../../../database/syncOverview/queries';
import {useFormatters} from '../../../i18n';
import {colors} from '../../../theme';
import {describeUpload} from '../useEntryDescription';
import {useIsSending} from '../useIsSending';

interface Props {
  overview: SyncOverview;
}

export function SyncSummaryCard({overview}: Props): ReactElement {
  const {t} = useTranslation();
  const {formatFileSize} = useFormatters();
  const isSending = useIsSending();
  const {pendingEntries, failedEntries, uploads} = overview;
  const isAllSent = pendingEntries.length + failedEntries.length === 0;

  return (
    <HeroCard>
      <Row gap="md">
        <Column gap="xxs" isFlexible>
          <Text role="heading" variant="section" color={colors.textOnAccent}>
            {getSyncHeadline(t, overview, isSending)}
          </Text>
          <Text color={colors.textOnAccent}>
            {t(
              isAllSent
                ? 'syncStatus.summary.allSentMessage'
                : 'syncStatus.summary.safe',
            )}
          </Text>
        </Column>
        <Icon
          name={isAllSent ? 'cloudCheck' : 'cloudUpload'}
          size={32}
          color={colors.textOnAccent}
        />
      </Row>
      {uploads.remainingFileCount > 0 && (
        <Column gap="sm">
          <ProgressBar
            isOnAccent
            label={describeUpload(t, uploads)}
            progress={
              uploads.sentPhotoCount /
              (uploads.sentPhotoCount + uploads.remainingFileCount)
            }
          />
          <Row justify="space-between">
            <Text color={colors.textOnAccent}>
              {describeUpload(t, uploads)}
            </Text>
            <Text color={colors.textOnAccent}>
              {t('syncStatus.sizeLeft', {
                size: formatFileSize(uploads.remainingBytes),
              })}
            </Text>
          </Row>
        </Column>
      )}
    </HeroCard>
  );
}
