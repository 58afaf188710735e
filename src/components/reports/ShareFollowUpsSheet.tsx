import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {observePrintableFollowUpCount} from '../../database/reports/queries';
import {useLiveQuery} from '../../hooks/useLiveQuery';
import {selectIsOnline} from '../../redux/connectivity/slice';
import {useAppSelector} from '../../redux/hooks';
import {fetchFollowUpReport} from '../../sync/reports/fetchReports';
import {Banner} from '../ui';
import {PdfSheet, type VisibilityProps} from './PdfSheet';
import {useFileJob} from './useFileJob';
import {useReportOptions} from './useReportOptions';

const MAX_FOLLOW_UP_COUNT = 500;

interface Props extends VisibilityProps {
  companyId: string;
  followUpIds: string[];
  onShared?: () => void;
}

export function ShareFollowUpsSheet({
  companyId,
  followUpIds,
  onShared,
  ...visibilityProps
}: Props): ReactElement {
  const {t} = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  const options = useReportOptions(companyId);
  const job = useFileJob(companyId);
  const request = {followUpIds, ...options.values};

  const isOverLimit = followUpIds.length > MAX_FOLLOW_UP_COUNT;
  const checkedIds =
    visibilityProps.isVisible && !isOverLimit ? followUpIds : [];
  const printableCount = useLiveQuery(
    observePrintableFollowUpCount,
    checkedIds,
  );
  const omittedCount =
    checkedIds.length - (printableCount ?? checkedIds.length);

  return (
    <PdfSheet
      {...visibilityProps}
      subtitle={t('reports.followUpCount', {count: followUpIds.length})}
      options={options}
      job={job}
      onShared={onShared}
      loadReport={
        isOnline ? context => fetchFollowUpReport(context, request) : null
      }
      isDisabled={isOverLimit || omittedCount === followUpIds.length}>
      {isOverLimit && (
        <Banner
          tone="amber"
          message={t('reports.tooMany', {limit: MAX_FOLLOW_UP_COUNT})}
        />
      )}
      {omittedCount > 0 && (
        <Banner
          tone="amber"
          icon="eyeOff"
          message={t('reports.omitted', {count: omittedCount})}
        />
      )}
    </PdfSheet>
  );
}
