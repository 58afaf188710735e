import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  Banner,
  Column,
  ScreenHeader,
  StepProgress,
} from '../../../components/ui';
import type {VisitDraft} from '../../../database/drafts/table';
import {getFormTitle, joinLabels} from '../../../forms/labels';
import {useLanguage} from '../../../i18n';
import {spacing} from '../../../theme';
import {useVisitSubject} from '../hooks/useVisitSubject';
import {useRunnerActions} from '../RunnerContext';
import {SaveStatus} from './SaveStatus';

interface Props {
  draft: VisitDraft;
  /** Equal to `stepCount` on Review. */
  pageIndex: number;
  stepCount: number;
  hasSaveFailed: boolean;
  onClose: () => void;
}

export function RunnerHeader({
  draft,
  pageIndex,
  stepCount,
  hasSaveFailed,
  onClose,
}: Props): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  const {saveChange} = useRunnerActions();
  const {customerName, siteName} = useVisitSubject(draft);
  const stepNumber = Math.min(pageIndex + 1, stepCount);

  return (
    <>
      <ScreenHeader
        title={getFormTitle(draft.definition, language)}
        subtitle={joinLabels(siteName ?? customerName, draft.workOrder)}
        subtitleLineCount={1}
        leading="close"
        onBack={onClose}
        right={<SaveStatus status={hasSaveFailed ? 'failed' : draft.purpose} />}
      />
      <Column gap="md" style={styles.status}>
        <StepProgress
          stepCount={stepCount}
          completedCount={stepNumber}
          label={t('runner.stepOf', {number: stepNumber, total: stepCount})}
        />
        {hasSaveFailed && (
          <Banner
            tone="red"
            message={t('runner.status.notSavedMessage')}
            action={{
              label: t('common.retry'),
              onPress: () => saveChange(() => ({})),
            }}
          />
        )}
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  status: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
});
