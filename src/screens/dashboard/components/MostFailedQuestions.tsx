import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  Accordion,
  addCalendarDays,
  Column,
  Text,
  useDateRangeLabel,
} from '../../../components/ui';
import {useSubmittedRange} from '../../../components/visits/useSubmittedRange';
import type {VisitFilters} from '../../../components/visits/useVisitFilters';
import {
  type FailedQuestion,
  observeMostFailedQuestions,
  observeVisits,
} from '../../../database/visits/queries';
import {getFormTitle, getLabel, joinLabels} from '../../../forms/labels';
import {useRetainedLiveQuery} from '../../../hooks/useLiveQuery';
import {useToday} from '../../../hooks/useToday';
import {useLanguage} from '../../../i18n';
import {colors, spacing} from '../../../theme';
import {BarRow} from './BarRow';

const QUESTION_COUNT = 5;
const DEFAULT_DAY_COUNT = 30;

interface Props {
  filters: VisitFilters;
}

/** Collapsed, it has one height with or without failures, so a new one never moves the feed. */
export function MostFailedQuestions({filters}: Props): ReactElement | null {
  const {t} = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  const today = useToday();
  const dateRange = filters.values.dateRange ?? {
    start: addCalendarDays(today, 1 - DEFAULT_DAY_COUNT),
    end: today,
  };
  const dateLabel = useDateRangeLabel()(dateRange);
  const filter = {...filters.filter, ...useSubmittedRange(dateRange)};
  const questions = useRetainedLiveQuery(
    observeMostFailedQuestions,
    filter,
    QUESTION_COUNT,
  );
  const newestVisits = useRetainedLiveQuery(observeVisits, filters.filter, 1);
  if (!questions || !newestVisits?.length) {
    return null;
  }

  function openVisits({formId, field}: FailedQuestion): void {
    navigation.navigate('DashboardVisits', {
      title: getLabel(field, language),
      subtitle: joinLabels(t('dashboard.badResults'), dateLabel),
      filter: {...filter, formId, hasBadResult: true, badFieldId: field.id},
    });
  }

  const [topQuestion] = questions;
  const summary = topQuestion
    ? `${topQuestion.failureCount}× ${getLabel(topQuestion.field, language)}`
    : t('dashboard.noBadResults');
  return (
    <Accordion
      icon={topQuestion ? 'triangleAlert' : 'circleCheck'}
      tone={topQuestion ? 'red' : 'green'}
      title={t('dashboard.mostFailed')}
      badge={
        <Text variant="caption" numberOfLines={1}>
          {isExpanded ? dateLabel : summary}
        </Text>
      }
      isExpanded={isExpanded}
      onToggle={() => setIsExpanded(!isExpanded)}>
      <Column gap="md" style={styles.rows}>
        {topQuestion ? (
          questions.map(question => (
            <BarRow
              key={`${question.formId}/${question.field.id}`}
              title={getLabel(question.field, language)}
              subtitle={getFormTitle(question.definition, language)}
              value={t('dashboard.failureCount', {
                count: question.failureCount,
              })}
              ratio={question.failureCount / topQuestion.failureCount}
              color={colors.fail}
              onPress={() => openVisits(question)}
            />
          ))
        ) : (
          <Text variant="caption">{summary}</Text>
        )}
      </Column>
    </Accordion>
  );
}

const styles = StyleSheet.create({
  rows: {paddingTop: spacing.md, paddingBottom: spacing.xs},
});
