import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  BottomSheet,
  Button,
  type Disclosure,
  Divider,
  ListRow,
  useActionAfterClose,
} from '../../../components/ui';
import type {VisitDraft} from '../../../database/drafts/table';
import type {PageNavigation} from '../hooks/usePageNavigation';
import type {StepStatus} from '../progress';
import {CustomerRow, hasCustomerDetails} from './CustomerRow';
import {StepRow} from './StepRow';

interface Props {
  disclosure: Disclosure;
  draft: VisitDraft;
  steps: StepStatus[];
  pages: PageNavigation;
  onDiscard: () => void;
}

/** Opens any step, whatever is still missing on the current one. */
export function OverviewSheet({
  disclosure,
  draft,
  steps,
  pages,
  onDiscard,
}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {closeThenRun, runPendingAction} = useActionAfterClose(
    disclosure.close,
  );
  return (
    <BottomSheet
      isVisible={disclosure.isVisible}
      onClose={disclosure.close}
      onClosed={runPendingAction}
      title={t('runner.overview.title')}
      footer={
        <Button
          isFlexible
          label={t('runner.review.title')}
          onPress={() => {
            disclosure.close();
            pages.openReview();
          }}
        />
      }>
      <View>
        {steps.map((stepStatus, index) => (
          <StepRow
            key={stepStatus.step.id}
            stepStatus={stepStatus}
            number={index + 1}
            isCurrent={index === pages.page?.stepIndex}
            onPress={() => {
              disclosure.close();
              pages.openStep(stepStatus);
            }}
          />
        ))}
        {draft.purpose === 'visit' && <Divider />}
        {hasCustomerDetails(draft) && (
          <CustomerRow
            draft={draft}
            onPress={() =>
              closeThenRun(() =>
                navigation.navigate('VisitCustomer', {draftId: draft.id}),
              )
            }
          />
        )}
        {draft.purpose === 'visit' && (
          <ListRow
            isDestructive
            icon="trash"
            title={t('runner.discard.action')}
            onPress={() => closeThenRun(onDiscard)}
          />
        )}
      </View>
    </BottomSheet>
  );
}
