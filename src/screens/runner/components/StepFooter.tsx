import type {ComponentProps, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, IconButton, Row, useScaledWidth} from '../../../components/ui';
import {useServices} from '../../../services';
import {colors} from '../../../theme';
import type {FormStep} from '../../../types';
import type {PageNavigation} from '../hooks/usePageNavigation';
import type {StepPage} from '../page';

/** Below this scaled width, two worded buttons do not fit beside Back. */
const MIN_WIDTH_FOR_ADD_LABEL = 290;

interface Props {
  page: StepPage;
  pages: PageNavigation;
  onAddItem: (step: FormStep) => void;
}

export function StepFooter({page, pages, onAddItem}: Props): ReactElement {
  const {t} = useTranslation();
  const {haptics} = useServices();
  const {step, sections, missingInstanceCount} = page.stepStatus;
  const {openPreviousPage} = pages;
  const showsAddButton = Boolean(step.repeat) && sections.length > 0;
  const hasRoomForAddLabel = useScaledWidth() >= MIN_WIDTH_FOR_ADD_LABEL;
  const addAction = {
    label: t('runner.repeat.addAnother'),
    onPress: () => onAddItem(step),
  };

  function getNextButtonProps(): ComponentProps<typeof Button> {
    const pageAnswers = page.section?.blockingAnswers ?? [];
    const [pageAnswer] = pageAnswers;
    if (pageAnswer) {
      return {
        variant: 'blocked',
        label: t('runner.answersLeft', {count: pageAnswers.length}),
        onPress: () => {
          haptics.play('warning');
          pages.openAnswer(pageAnswer);
        },
      };
    }
    // The search starts at the open instance, so that one which was skipped comes last.
    const openIndex = page.section ? sections.indexOf(page.section) : 0;
    const unfinished = [...sections.slice(openIndex), ...sections].find(
      item => item.blockingAnswers.length > 0,
    );
    if (unfinished) {
      return {
        label: t('runner.repeat.nextUnfinished'),
        onPress: () => pages.openUnfinished(unfinished),
      };
    }
    if (missingInstanceCount > 0) {
      return {
        variant: 'blocked',
        label: t('runner.repeat.addMore', {count: missingInstanceCount}),
        onPress: () => onAddItem(step),
      };
    }
    return {
      label: t(pages.isReviewNext ? 'runner.review.title' : 'common.next'),
      onPress: pages.openNextPage,
    };
  }

  return (
    <>
      {openPreviousPage &&
        (showsAddButton ? (
          <Row>
            <IconButton
              variant="plain"
              icon="chevronLeft"
              color={colors.accentText}
              label={t('common.back')}
              onPress={openPreviousPage}
            />
          </Row>
        ) : (
          <Button
            variant="secondary"
            label={t('common.back')}
            onPress={openPreviousPage}
          />
        ))}
      {showsAddButton &&
        (hasRoomForAddLabel ? (
          <Button isFlexible variant="secondary" {...addAction} />
        ) : (
          <Row>
            <IconButton
              variant="plain"
              icon="plus"
              color={colors.accentText}
              {...addAction}
            />
          </Row>
        ))}
      <Button isFlexible {...getNextButtonProps()} />
    </>
  );
}
