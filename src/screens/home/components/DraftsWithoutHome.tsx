import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {RowSection} from '../../../components/lists/RowSection';
import {observeVisitDrafts} from '../../../database/drafts/queries';
import {useLiveQuery} from '../../../hooks/useLiveQuery';
import {usePermission} from '../../../session/hooks';
import {DraftRow} from './DraftRow';

/** Lets someone who has lost the field role, and with it Home, finish the visits already started. */
export function DraftsWithoutHome(): ReactElement | null {
  const {t} = useTranslation();
  const drafts = useLiveQuery(observeVisitDrafts) ?? [];

  return usePermission('logVisits') ? null : (
    <RowSection title={t('home.drafts.inProgress')}>
      {drafts.map(draft => (
        <DraftRow key={draft.id} draft={draft} />
      ))}
    </RowSection>
  );
}
