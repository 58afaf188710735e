import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {JobFeedback} from '../../../components/reports/JobFeedback';
import {ReportOptionFields} from '../../../components/reports/ReportOptionFields';
import {useFileJob} from '../../../components/reports/useFileJob';
import type {ReportOptionsState} from '../../../components/reports/useReportOptions';
import {useReportSource} from '../../../components/reports/useReportSource';
import {Banner, Button, Card} from '../../../components/ui';
import type {VisitRow} from '../../../database/visits/table';
import {isCopyCurrent} from '../../../sync/reports/fetchReports';

interface Props {
  visit: VisitRow;
  options: ReportOptionsState;
}

/** The options and the preview of the report that a mail will carry. */
export function ReportCard({visit, options}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const job = useFileJob(visit.companyId);
  const {loadReport, offlineCopy} = useReportSource(
    visit,
    options.values,
    job.error,
  );
  const isOutdated = offlineCopy && !isCopyCurrent(offlineCopy, visit);

  return (
    <Card>
      <ReportOptionFields options={options} isDisabled={job.isRunning} />
      <JobFeedback job={job} label={t('reports.making')} />
      {loadReport && !isOutdated ? (
        <Button
          variant="secondary"
          icon="eye"
          label={t('reports.preview')}
          isCompact
          isDisabled={job.isRunning}
          onPress={() =>
            job.runTask(loadReport, ({file, fileName}) =>
              navigation.navigate('PdfViewer', {title: fileName, file}),
            )
          }
        />
      ) : (
        <Banner
          tone="amber"
          icon="cloudOff"
          message={t('reports.send.previewNeedsSignal')}
        />
      )}
    </Card>
  );
}
