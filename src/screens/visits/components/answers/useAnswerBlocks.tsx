import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {SectionHeader} from '../../../../components/ui';
import {isTotal, VisitTotals} from '../../../../components/visits/VisitTotals';
import type {
  EvaluatedSection,
  EvaluatedStep,
} from '../../../../forms/evaluationTypes';
import {getLabel} from '../../../../forms/labels';
import {useLanguage} from '../../../../i18n';
import type {VisitView} from '../../visitView';
import {BadResultCard} from './BadResultCard';
import {SectionCard} from './SectionCard';

/** Past this count, bad results wait behind "Show all" and a step's instances start collapsed. */
const MAX_EXPANDED_COUNT = 5;

function getSectionKey({step, instance}: EvaluatedSection): string {
  return instance?.id ?? step.id;
}

/** Returns the cards of the Answers tab, one list item each, so that only those in view render. */
export function useAnswerBlocks(
  view: VisitView,
  canEdit: boolean,
): ReactElement[] {
  const {t} = useTranslation();
  const language = useLanguage();
  const [showsAllBadResults, setShowsAllBadResults] = useState(false);
  const [expansionByKey, setExpansionByKey] = useState<
    ReadonlyMap<string, boolean>
  >(new Map());
  const {evaluation} = view;

  function setExpanded(
    sections: EvaluatedSection[],
    isExpanded: boolean,
  ): void {
    const changes = sections.map(
      section => [getSectionKey(section), isExpanded] as const,
    );
    setExpansionByKey(new Map([...expansionByKey, ...changes]));
  }

  function renderBadResults(): ReactElement[] {
    const cards = evaluation.badAnswers.map(answer => (
      <BadResultCard key={`bad/${answer.key}`} view={view} answer={answer} />
    ));
    if (cards.length === 0) {
      return [];
    }
    const toggleAction = {
      label: showsAllBadResults
        ? t('lists.showFewer')
        : t('lists.showAll', {total: cards.length}),
      onPress: () => setShowsAllBadResults(!showsAllBadResults),
    };
    return [
      <SectionHeader
        key="badResults"
        title={t('runner.review.bad')}
        action={cards.length > MAX_EXPANDED_COUNT ? toggleAction : undefined}
      />,
      ...(showsAllBadResults ? cards : cards.slice(0, MAX_EXPANDED_COUNT)),
    ];
  }

  function renderStep({step, sections}: EvaluatedStep): ReactElement[] {
    const isLong = sections.length > MAX_EXPANDED_COUNT;
    const isExpanded = (section: EvaluatedSection): boolean =>
      expansionByKey.get(getSectionKey(section)) ?? !isLong;
    const cards = sections.map(section => (
      <SectionCard
        key={`section/${getSectionKey(section)}`}
        view={view}
        section={section}
        canEdit={canEdit}
        isExpanded={isExpanded(section)}
        onToggle={() => setExpanded([section], !isExpanded(section))}
      />
    ));
    if (!isLong) {
      return cards;
    }
    const areAllExpanded = sections.every(isExpanded);
    return [
      <SectionHeader
        key={`step/${step.id}`}
        title={`${getLabel(step, language)} (${sections.length})`}
        action={{
          label: t(
            areAllExpanded
              ? 'visits.answers.collapseAll'
              : 'visits.answers.expandAll',
          ),
          onPress: () => setExpanded(sections, !areAllExpanded),
        }}
      />,
      ...cards,
    ];
  }

  const hasTotals = Array.from(evaluation.answers.values()).some(isTotal);
  const summaryBlocks = [
    ...renderBadResults(),
    ...(hasTotals
      ? [<VisitTotals key="totals" evaluation={evaluation} />]
      : []),
  ];
  if (summaryBlocks.length > 0) {
    summaryBlocks.push(
      <SectionHeader key="allAnswers" title={t('visits.answers.all')} />,
    );
  }
  return [...summaryBlocks, ...evaluation.steps.flatMap(renderStep)];
}
