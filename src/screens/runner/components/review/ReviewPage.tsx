import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useCaptureCount} from '../../../../components/photos/useCaptures';
import {
  Button,
  Heading,
  ListRow,
  Row,
  RowGroup,
  ScreenScrollView,
  SectionHeader,
} from '../../../../components/ui';
import {VisitTotals} from '../../../../components/visits/VisitTotals';
import type {VisitDraft} from '../../../../database/drafts/table';
import type {DraftLocation} from '../../hooks/useDraftLocation';
import type {PageNavigation} from '../../hooks/usePageNavigation';
import type {DraftProgress} from '../../progress';
import {CustomerRow, hasCustomerDetails} from '../CustomerRow';
import {StepRow} from '../StepRow';
import {FlaggedAnswers} from './FlaggedAnswers';
import {LocationRow} from './LocationRow';
import {ReviewSection} from './ReviewSection';

interface Props {
  draft: VisitDraft;
  progress: DraftProgress;
  locationStatus: DraftLocation['status'];
  /** Set while Submit is under way. */
  isLocked: boolean;
  pages: PageNavigation;
  onDiscard: () => void;
}

export function ReviewPage({
  draft,
  progress,
  locationStatus,
  isLocked,
  pages,
  onDiscard,
}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {evaluation, steps, remainingCount} = progress;
  const isNewVisit = draft.purpose === 'visit';
  const photoCount = draft.content.photos.length + useCaptureCount(draft.id);
  const detailRows = [
    hasCustomerDetails(draft) && (
      <CustomerRow
        key="customer"
        draft={draft}
        onPress={() =>
          navigation.navigate('VisitCustomer', {draftId: draft.id})
        }
      />
    ),
    isNewVisit && (
      <LocationRow
        key="location"
        status={locationStatus}
        startedAt={draft.startedAt}
      />
    ),
    photoCount > 0 && (
      <ListRow
        key="photos"
        icon="images"
        tone="violet"
        title={t('runner.review.photos', {count: photoCount})}
        onPress={() => navigation.navigate('DraftPhotos', {draftId: draft.id})}
      />
    ),
  ].filter(row => row !== false);
  const completeHint = draft.purpose === 'edit' ? 'editHint' : 'ready';

  return (
    <ScreenScrollView style={isLocked && styles.locked}>
      <Row>
        <Heading
          variant="page"
          title={t('runner.review.title')}
          subtitle={t(
            `runner.review.${remainingCount > 0 ? 'missingHint' : completeHint}`,
          )}
        />
      </Row>
      <FlaggedAnswers steps={steps} pages={pages} />
      <VisitTotals evaluation={evaluation} />
      <ReviewSection title={t('runner.review.details')} rows={detailRows} />
      <SectionHeader title={t('runner.review.steps')} />
      <RowGroup role="group" aria-label={t('runner.review.steps')}>
        {steps.map((stepStatus, index) => (
          <StepRow
            key={stepStatus.step.id}
            stepStatus={stepStatus}
            number={index + 1}
            onPress={() => pages.openStep(stepStatus)}
          />
        ))}
      </RowGroup>
      {isNewVisit && (
        <Button
          variant="dangerSecondary"
          icon="trash"
          isCompact
          label={t('runner.discard.action')}
          onPress={onDiscard}
        />
      )}
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  locked: {pointerEvents: 'none'},
});
