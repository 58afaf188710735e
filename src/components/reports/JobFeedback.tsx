import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {UnsentChangesError} from '../../sync/reports/fetchReports';
import {colors} from '../../theme';
import {
  Banner,
  Column,
  ErrorBanner,
  ProgressBar,
  Row,
  Text,
  useAnnouncement,
} from '../ui';
import type {FileJob} from './useFileJob';

interface Props {
  job: FileJob;
  /** Says what the running job does. */
  label: string;
}

/** A job's progress, or the reason that it failed. */
export function JobFeedback({job, label}: Props): ReactElement {
  const {t} = useTranslation();
  useAnnouncement(job.progress === null ? undefined : label);
  if (job.error instanceof UnsentChangesError) {
    return (
      <Banner tone="amber" icon="cloudUpload" message={t('reports.unsent')} />
    );
  }
  if (job.progress === null) {
    return <ErrorBanner error={job.error} />;
  }
  return (
    <Column gap="sm">
      <Row>
        <ActivityIndicator aria-hidden color={colors.accent} />
        <Column isFlexible>
          <Text>{label}</Text>
        </Column>
        {job.progress > 0 && (
          <Text variant="caption">{`${Math.round(job.progress * 100)}%`}</Text>
        )}
      </Row>
      <ProgressBar progress={job.progress} label={label} />
    </Column>
  );
}
