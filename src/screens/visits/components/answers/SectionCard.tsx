import {Fragment, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  Accordion,
  Button,
  Column,
  Divider,
  Text,
} from '../../../../components/ui';
import {useEditVisit} from '../../../../components/visits/useEditVisit';
import type {EvaluatedSection} from '../../../../forms/evaluationTypes';
import {formatAnswer} from '../../../../forms/formatAnswer';
import {getLabel, joinLabels} from '../../../../forms/labels';
import {
  formatInstanceNumber,
  formatInstanceTitle,
} from '../../../../forms/summary';
import {useLanguage} from '../../../../i18n';
import {spacing} from '../../../../theme';
import type {VisitView} from '../../visitView';
import {AnswerRow} from './AnswerRow';

interface Props {
  view: VisitView;
  section: EvaluatedSection;
  canEdit: boolean;
  isExpanded: boolean;
  onToggle: () => void;
}

/** The answers of one step or repeat instance. A blank optional question is left out. */
export function SectionCard({
  view,
  section,
  canEdit,
  ...accordionProps
}: Props): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  const openEditor = useEditVisit();
  const {photosByKey} = view;
  const {step, instance} = section;
  const answers = section.answers.filter(
    ({key, value, note, error}) =>
      value !== null || note || error || photosByKey.has(key),
  );
  const badCount = answers.filter(answer => answer.isBad).length;
  const photoCount = answers.flatMap(
    ({key}) => photosByKey.get(key) ?? [],
  ).length;
  // A collapsed room still shows its area.
  const result =
    instance && answers.find(({field}) => field.type === 'calculated');

  return (
    <Accordion
      {...accordionProps}
      title={formatInstanceTitle(section, language) || getLabel(step, language)}
      subtitle={joinLabels(
        result && formatAnswer(result, language),
        badCount > 0 && t('runner.badResults', {count: badCount}),
        photoCount > 0 && t('runner.review.photos', {count: photoCount}),
      )}>
      <Column gap="md" style={styles.answers}>
        {answers.map((answer, index) => (
          <Fragment key={answer.key}>
            {index > 0 && <Divider />}
            <AnswerRow view={view} answer={answer} />
          </Fragment>
        ))}
        {answers.length === 0 && (
          <Text variant="caption">{t('visits.answers.nothingAnswered')}</Text>
        )}
        {canEdit && instance && (
          <Button
            variant="text"
            icon="pencil"
            label={t('visits.answers.edit', {
              title: formatInstanceNumber(section, language),
            })}
            onPress={() =>
              openEditor(view, {stepId: step.id, instanceId: instance.id})
            }
          />
        )}
      </Column>
    </Accordion>
  );
}

const styles = StyleSheet.create({
  answers: {paddingTop: spacing.md},
});
