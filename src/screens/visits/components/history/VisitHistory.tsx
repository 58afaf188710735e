import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ReportDeliveries} from '../../../../components/reports/ReportDeliveries';
import {Column} from '../../../../components/ui';
import {observeReferenceNames} from '../../../../database/visits/editQueries';
import {useRetainedLiveQuery} from '../../../../hooks/useLiveQuery';
import {useLanguage} from '../../../../i18n';
import {createQuestionTitles, listRevisionChanges} from '../../questionTitles';
import {useMemberName} from '../../useMemberName';
import type {VisitView} from '../../visitView';
import {RevisionCard} from './RevisionCard';

interface Props {
  view: VisitView;
}

/** The revisions, newest first in the server's order, and the reports that were sent. */
export function VisitHistory({view}: Props): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  const {visit} = view;
  const {revisions} = visit.record;
  const getMemberName = useMemberName(visit.companyId);
  const referenceIds = revisions
    .flatMap(listRevisionChanges)
    .flatMap(change =>
      change.kind === 'reference' ? (change.value ?? []) : [],
    );
  const context = {
    t,
    language,
    titles: createQuestionTitles(view, language),
    referenceNames:
      useRetainedLiveQuery(observeReferenceNames, referenceIds) ?? {},
  };

  return (
    <Column gap="md">
      {[...revisions].reverse().map(revision => (
        <RevisionCard
          key={revision.revision}
          visit={visit}
          revision={revision}
          context={context}
          getMemberName={getMemberName}
        />
      ))}
      <ReportDeliveries visit={visit} />
    </Column>
  );
}
