import {useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {GeneratedFile} from '../../sync/reports/jobs';
import {
  Banner,
  BottomSheet,
  Button,
  type OverlayProps,
  useActionAfterClose,
} from '../ui';
import {JobFeedback} from './JobFeedback';
import {ReportOptionFields} from './ReportOptionFields';
import type {FileJob} from './useFileJob';
import type {ReportOptionsState} from './useReportOptions';
import type {ReportLoader} from './useReportSource';
import {useShareFile} from './useShareFile';

export type VisibilityProps = Omit<OverlayProps, 'onClosed'>;

interface Props extends VisibilityProps {
  subtitle: string;
  options: ReportOptionsState;
  job: FileJob;
  /** Null when the report needs signal. */
  loadReport: ReportLoader | null;
  /** `children` then say why. */
  isDisabled?: boolean;
  /** Notices about what the report will hold. */
  children?: ReactNode;
  /** Runs when the PDF goes to the share sheet or to the viewer, which can share it too. */
  onShared?: () => void;
}

/** The options of a PDF, with the buttons that preview and share it. */
export function PdfSheet({
  subtitle,
  options,
  job,
  loadReport,
  isDisabled = false,
  isVisible,
  onClose,
  onShared,
  children,
}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const shareFile = useShareFile('pdf');
  const {closeThenRun, runPendingAction} = useActionAfterClose(onClose);
  const isBlocked = isDisabled || !loadReport || job.isRunning;

  function openPreview({file, fileName}: GeneratedFile): void {
    navigation.navigate('PdfViewer', {title: fileName, file});
  }

  function loadThenRun(action: (report: GeneratedFile) => void): void {
    if (loadReport) {
      job.runTask(loadReport, report => {
        onShared?.();
        closeThenRun(() => action(report));
      });
    }
  }

  return (
    <BottomSheet
      title={t('reports.sharePdf')}
      subtitle={subtitle}
      isVisible={isVisible}
      onClose={() => {
        job.resetJob();
        onClose();
      }}
      onClosed={runPendingAction}
      footer={
        <>
          <Button
            variant="secondary"
            label={t('reports.preview')}
            isDisabled={isBlocked}
            onPress={() => loadThenRun(openPreview)}
          />
          <Button
            icon="share"
            label={t('common.share')}
            isFlexible
            isDisabled={isBlocked}
            onPress={() => loadThenRun(shareFile)}
          />
        </>
      }>
      <ReportOptionFields options={options} isDisabled={job.isRunning} />
      {loadReport ? (
        children
      ) : (
        <Banner
          tone="amber"
          icon="cloudOff"
          title={t('common.noSignal')}
          message={t('reports.needsSignal')}
        />
      )}
      <JobFeedback job={job} label={t('reports.making')} />
    </BottomSheet>
  );
}
