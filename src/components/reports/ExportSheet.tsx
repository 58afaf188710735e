import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {VisitFilter} from '../../database/visits/filter';
import {observeVisitCount} from '../../database/visits/queries';
import {useLiveQuery} from '../../hooks/useLiveQuery';
import {useFormatters, useLanguage} from '../../i18n';
import {selectIsOnline} from '../../redux/connectivity/slice';
import {useAppSelector} from '../../redux/hooks';
import {useAccount} from '../../session/hooks';
import {downloadExport, mailExport} from '../../sync/reports/exports';
import type {ExportRequest} from '../../types';
import {
  Banner,
  BottomSheet,
  Button,
  Divider,
  OptionRow,
  showToast,
  useActionAfterClose,
} from '../ui';
import {JobFeedback} from './JobFeedback';
import type {VisibilityProps} from './PdfSheet';
import {useFileJob} from './useFileJob';
import {useShareFile} from './useShareFile';

function ExportSummary({filter}: {filter: VisitFilter}): ReactElement {
  const {t} = useTranslation();
  const {formatNumber} = useFormatters();
  const count = useLiveQuery(observeVisitCount, filter);
  return (
    <Banner
      tone="green"
      icon="fileSpreadsheet"
      title={
        count === undefined
          ? t('common.loading')
          : t('reports.export.visitCount', {count, total: formatNumber(count)})
      }
      message={t('reports.export.contents')}
    />
  );
}

export function ExportSheet({
  filter,
  isVisible,
  onClose,
}: VisibilityProps & {filter: VisitFilter}): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  const {email} = useAccount().user;
  const isOnline = useAppSelector(selectIsOnline);
  const job = useFileJob(filter.companyId);
  const shareFile = useShareFile('xlsx');
  const {closeThenRun, runPendingAction} = useActionAfterClose(onClose);
  const [destination, setDestination] =
    useState<ExportRequest['destination']>('download');
  const isMailed = destination === 'mail';

  function startExport(): void {
    if (isMailed) {
      const message = t('reports.export.mailed', {email});
      job.runTask(
        context => mailExport(context, filter, language),
        () => closeThenRun(() => showToast({message})),
      );
    } else {
      job.runTask(
        context => downloadExport(context, filter, language),
        workbook => closeThenRun(() => shareFile(workbook)),
      );
    }
  }

  return (
    <BottomSheet
      title={t('reports.export.title')}
      isVisible={isVisible}
      onClose={() => {
        job.resetJob();
        onClose();
      }}
      onClosed={runPendingAction}
      footer={
        <Button
          icon={isMailed ? 'mail' : 'share'}
          label={t(`reports.export.${destination}.action`)}
          isFlexible
          isDisabled={!isOnline || job.isRunning}
          onPress={startExport}
        />
      }>
      <ExportSummary filter={filter} />
      {!job.isRunning && (
        <View role="radiogroup" aria-label={t('reports.export.destination')}>
          <OptionRow
            icon="share"
            title={t('reports.export.download.title')}
            subtitle={t('reports.export.download.hint')}
            isSelected={!isMailed}
            onPress={() => setDestination('download')}
          />
          <Divider />
          <OptionRow
            icon="mail"
            title={t('reports.export.mail.title')}
            subtitle={email}
            isSelected={isMailed}
            onPress={() => setDestination('mail')}
          />
        </View>
      )}
      {isOnline ? (
        <JobFeedback
          job={job}
          label={t(`reports.export.${destination}.progress`)}
        />
      ) : (
        <Banner
          tone="amber"
          icon="cloudOff"
          message={t('reports.export.needsSignal')}
        />
      )}
    </BottomSheet>
  );
}
