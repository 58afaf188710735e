import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, RowGroup, SectionHeader} from '../../../components/ui';
import type {SyncEntry} from '../../../database/syncOverview/queries';
import {useIsSending} from '../useIsSending';
import {StatusRow} from './StatusRow';

const PAGE_SIZE = 25;

interface Props {
  entries: SyncEntry[];
}

export function PendingEntries({entries}: Props): ReactElement {
  const {t} = useTranslation();
  const isSending = useIsSending();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const remainingCount = Math.min(entries.length - limit, PAGE_SIZE);
  const status = isSending
    ? ({tone: 'blue', label: t('common.sending')} as const)
    : ({tone: 'amber', label: t('syncStatus.waiting')} as const);

  return (
    <>
      <SectionHeader title={t('syncStatus.onTheWay')} />
      <RowGroup>
        {entries.slice(0, limit).map(entry => (
          <StatusRow key={entry.key} entry={entry} status={status} />
        ))}
        {remainingCount > 0 && (
          <Button
            variant="text"
            label={t('syncStatus.showMore', {remainingCount})}
            onPress={() => setLimit(limit + PAGE_SIZE)}
          />
        )}
      </RowGroup>
    </>
  );
}
