import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Column,
  HeroCard,
  ListRow,
  RowGroup,
  SectionHeader,
  Text,
} from '../../../components/ui';
import {useFormatters} from '../../../i18n';
import {RETENTION_DAYS} from '../../../sync/media/retention';
import type {StorageUsage} from '../../../sync/media/storageUsage';
import {colors} from '../../../theme';

const CATEGORIES = {
  unsent: {icon: 'cloudUpload', tone: 'amber'},
  recent: {icon: 'shieldCheck', tone: 'green'},
  expired: {icon: 'cloudCheck', tone: 'blue'},
  downloaded: {icon: 'images', tone: 'violet'},
} as const;

export function StorageSummary({usage}: {usage: StorageUsage}): ReactElement {
  const {t} = useTranslation();
  const {formatFileSize} = useFormatters();
  const totalBytes =
    usage.unsentBytes +
    usage.recentBytes +
    usage.expiredBytes +
    usage.downloadedBytes;

  function renderCategory(category: keyof typeof CATEGORIES): ReactElement {
    return (
      <ListRow
        {...CATEGORIES[category]}
        title={t(`photos.storage.${category}.title`)}
        subtitle={t(`photos.storage.${category}.subtitle`, {
          dayCount: RETENTION_DAYS,
        })}
        value={formatFileSize(usage[`${category}Bytes`])}
      />
    );
  }

  return (
    <>
      <HeroCard>
        <Column gap="xs">
          <Text variant="card" color={colors.textOnAccent}>
            {t('photos.storage.total')}
          </Text>
          <Text variant="display" color={colors.textOnAccent}>
            {formatFileSize(totalBytes)}
          </Text>
          <Text color={colors.textOnAccentSecondary}>
            {t('photos.storage.freeSpace', {
              size: formatFileSize(usage.freeBytes),
            })}
          </Text>
        </Column>
      </HeroCard>
      <SectionHeader title={t('photos.storage.kept')} />
      <RowGroup>
        {renderCategory('unsent')}
        {renderCategory('recent')}
      </RowGroup>
      <SectionHeader title={t('photos.storage.removable')} />
      <RowGroup>
        {renderCategory('expired')}
        {renderCategory('downloaded')}
      </RowGroup>
      <Text variant="caption">{t('photos.storage.explanation')}</Text>
    </>
  );
}
