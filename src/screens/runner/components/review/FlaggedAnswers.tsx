import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../../../components/ui';
import {formatAnswer} from '../../../../forms/formatAnswer';
import {getLabel, joinLabels} from '../../../../forms/labels';
import {formatInstanceTitle} from '../../../../forms/summary';
import {useLanguage} from '../../../../i18n';
import type {PageNavigation} from '../../hooks/usePageNavigation';
import type {SectionStatus, StepStatus} from '../../progress';
import {ReviewSection} from './ReviewSection';

interface Props {
  steps: StepStatus[];
  pages: PageNavigation;
}

/** What is missing and what is bad, each a tap from its question. */
export function FlaggedAnswers({steps, pages}: Props): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();

  function getSectionTitle(section: SectionStatus): string {
    return (
      formatInstanceTitle(section, language) || getLabel(section.step, language)
    );
  }

  function renderMissingRows(stepStatus: StepStatus): ReactElement[] {
    const {step, sections, missingInstanceCount} = stepStatus;
    const rows = sections.flatMap(section =>
      section.blockingAnswers.map(answer => (
        <ListRow
          key={answer.key}
          icon="circleAlert"
          tone="amber"
          title={getLabel(answer.field, language)}
          subtitle={getSectionTitle(section)}
          onPress={() => pages.openAnswer(answer)}
        />
      )),
    );
    if (missingInstanceCount > 0) {
      rows.push(
        <ListRow
          key={`step ${step.id}`}
          icon="plus"
          tone="amber"
          title={getLabel(step, language)}
          subtitle={t('runner.repeat.addMore', {count: missingInstanceCount})}
          onPress={() => pages.openStep(stepStatus)}
        />,
      );
    }
    return rows;
  }

  function renderBadRows(section: SectionStatus): ReactElement[] {
    return section.answers
      .filter(answer => answer.isBad)
      .map(answer => (
        <ListRow
          key={answer.key}
          icon="flag"
          tone="red"
          title={
            section.instance
              ? getSectionTitle(section)
              : getLabel(answer.field, language)
          }
          subtitle={joinLabels(
            section.instance && getLabel(answer.field, language),
            formatAnswer(answer, language),
            answer.note,
          )}
          onPress={() => pages.openAnswer(answer)}
        />
      ));
  }

  return (
    <>
      <ReviewSection
        title={t('runner.review.missing')}
        rows={steps.flatMap(renderMissingRows)}
      />
      <ReviewSection
        title={t('runner.review.bad')}
        rows={steps.flatMap(step => step.sections).flatMap(renderBadRows)}
      />
    </>
  );
}
