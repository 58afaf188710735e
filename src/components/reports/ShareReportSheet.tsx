import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {observeVisit, type VisitListItem} from '../../database/visits/queries';
import {getFormTitle} from '../../forms/labels';
import {useLiveQuery} from '../../hooks/useLiveQuery';
import {useFormatters, useLanguage} from '../../i18n';
import {isCopyCurrent, type ReportCopy} from '../../sync/reports/fetchReports';
import {Banner} from '../ui';
import {countMissingPhotos} from './missingPhotos';
import {PdfSheet, type VisibilityProps} from './PdfSheet';
import {useFileJob} from './useFileJob';
import {useReportOptions} from './useReportOptions';
import {useReportSource} from './useReportSource';

function ReportNotice({
  item,
  offlineCopy,
}: {
  item: VisitListItem;
  offlineCopy: ReportCopy | null;
}): ReactElement {
  const {t} = useTranslation();
  const {formatDateTime} = useFormatters();
  const missingCount = countMissingPhotos(item);
  const isOutdated = offlineCopy && !isCopyCurrent(offlineCopy, item.visit);
  return (
    <>
      {offlineCopy && (
        <Banner
          tone={isOutdated ? 'amber' : 'blue'}
          icon="cloudOff"
          message={t(isOutdated ? 'reports.outdatedCopy' : 'reports.copy', {
            time: formatDateTime(offlineCopy.fetchedAt),
          })}
        />
      )}
      {missingCount > 0 && (
        <Banner
          tone="amber"
          icon="cloudUpload"
          title={t('reports.missingPhotos', {count: missingCount})}
          message={t('reports.missingPhotosHint')}
        />
      )}
    </>
  );
}

function LoadedSheet({
  item,
  ...visibilityProps
}: VisibilityProps & {item: VisitListItem}): ReactElement {
  const {visit, definition} = item;
  const language = useLanguage();
  const options = useReportOptions(visit.companyId);
  const job = useFileJob(visit.companyId);
  const source = useReportSource(visit, options.values, job.error);
  return (
    <PdfSheet
      {...visibilityProps}
      subtitle={getFormTitle(definition, language)}
      options={options}
      job={job}
      loadReport={source.loadReport}>
      <ReportNotice item={item} offlineCopy={source.offlineCopy} />
    </PdfSheet>
  );
}

export function ShareReportSheet({
  visitId,
  ...visibilityProps
}: VisibilityProps & {visitId: string}): ReactNode {
  const item = useLiveQuery(observeVisit, visitId);
  return item && <LoadedSheet {...visibilityProps} item={item} />;
}
