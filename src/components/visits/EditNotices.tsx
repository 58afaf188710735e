import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {combineLatest, type Observable} from 'rxjs';
import {observeUnseenConflicts} from '../../database/conflicts/queries';
import {markConflictsSeen} from '../../database/conflicts/writes';
import type {LocalDatabase} from '../../database/LocalDatabase';
import {observeUnsavedEdits} from '../../database/visits/editQueries';
import type {VisitListItem} from '../../database/visits/queries';
import {getFormTitle, joinLabels} from '../../forms/labels';
import {useExclusiveAction} from '../../hooks/useExclusiveAction';
import {useLiveQuery} from '../../hooks/useLiveQuery';
import {useLanguage} from '../../i18n';
import {useSession} from '../../session/hooks';
import {Banner} from '../ui';
import {useEditVisit} from './useEditVisit';

interface Props {
  /** Without it, the notices cover every visit, one of each kind at a time. */
  visitId?: string;
}

function observeNotices(
  database: LocalDatabase,
  userId: string,
): Observable<{conflicts: VisitListItem[]; unsavedEdits: VisitListItem[]}> {
  return combineLatest({
    conflicts: observeUnseenConflicts(database, userId),
    unsavedEdits: observeUnsavedEdits(database),
  });
}

/** Tells the user of a change that lost a conflict, and of an edit that was left unsaved. */
export function EditNotices({visitId}: Props): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const session = useSession();
  const openEditor = useEditVisit();
  const notices = useLiveQuery(observeNotices, session.userId);
  const openHistory = useExclusiveAction(async ({visit}: VisitListItem) => {
    navigation.navigate('VisitDetail', {visitId: visit.id, tab: 'history'});
    await markConflictsSeen(session, visit.record);
  });

  function isCovered({visit}: VisitListItem): boolean {
    return visitId === undefined || visit.id === visitId;
  }

  function describeVisit({definition, customer}: VisitListItem): string {
    return `“${joinLabels(getFormTitle(definition, language), customer?.record.name)}”`;
  }

  const conflict = notices?.conflicts.find(isCovered);
  const unsavedEdit = notices?.unsavedEdits.find(isCovered);
  return (
    <>
      {conflict && (
        <Banner
          tone="amber"
          icon="history"
          title={t('visits.conflict.title')}
          message={t('visits.conflict.message', {
            visit: describeVisit(conflict),
          })}
          action={{
            label: t('visits.conflict.action'),
            onPress: () => openHistory(conflict),
          }}
        />
      )}
      {unsavedEdit && (
        <Banner
          tone="blue"
          icon="pencil"
          title={t('visits.unsavedEdit.title')}
          message={t('visits.unsavedEdit.message', {
            visit: describeVisit(unsavedEdit),
          })}
          action={{
            label: t('visits.unsavedEdit.action'),
            onPress: () => openEditor(unsavedEdit),
          }}
        />
      )}
    </>
  );
}
