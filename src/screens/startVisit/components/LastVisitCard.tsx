import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, Column, Icon, IconTile, Row, Text} from '../../../components/ui';
import type {LastVisitCopy} from '../../../database/visits/suggestions';
import {parseAnswerKey} from '../../../forms/answerKeys';
import {evaluateVisit} from '../../../forms/evaluateVisit';
import {formatAnswer} from '../../../forms/formatAnswer';
import {getLabel, joinLabels} from '../../../forms/labels';
import {useFormatters, useLanguage} from '../../../i18n';
import {colors} from '../../../theme';
import type {FormDefinition, Language} from '../../../types';

interface Props {
  definition: FormDefinition;
  lastVisitCopy: LastVisitCopy;
  onPress: () => void;
}

/** Names what is copied: a title such as "Kitchen" by its value, any other answer by its question. */
function describeCopiedAnswers(
  definition: FormDefinition,
  {source, content}: LastVisitCopy,
  language: Language,
): string {
  const fieldIds = Object.keys(content.answers).map(
    key => parseAnswerKey(key).fieldId,
  );
  // In the new visit, a copied answer may be hidden until its condition is answered.
  const evaluation = evaluateVisit(definition, source.visit.record.content);
  const answers = [...evaluation.answers.values()].filter(
    ({field, value}) => value !== null && fieldIds.includes(field.id),
  );
  const titles = answers.filter(
    ({field}) => field.semanticRole === 'instanceTitle',
  );
  const names =
    titles.length > 0
      ? titles.map(answer => formatAnswer(answer, language))
      : answers.map(({field}) => getLabel(field, language));
  return [...new Set(names)].join(', ');
}

export function LastVisitCard({
  definition,
  lastVisitCopy,
  onPress,
}: Props): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  const {formatDateTime} = useFormatters();
  const {visit, customer, site} = lastVisitCopy.source;

  return (
    <Card gap="sm" onPress={onPress}>
      <Row gap="md">
        <IconTile icon="history" tone="violet" />
        <Column gap="xxs" isFlexible>
          <Text variant="card" color={colors.accentText}>
            {t('startVisit.lastVisit.action')}
          </Text>
          <Text variant="caption">
            {joinLabels(
              customer?.record.name,
              site?.record.name,
              formatDateTime(visit.submittedAt),
            )}
          </Text>
        </Column>
        <Icon name="chevronRight" color={colors.textSecondary} />
      </Row>
      <Column gap="xxs">
        <Text numberOfLines={2}>
          {t('startVisit.lastVisit.copies', {
            answers: describeCopiedAnswers(definition, lastVisitCopy, language),
          })}
        </Text>
        <Text variant="label">{t('startVisit.lastVisit.startsBlank')}</Text>
      </Column>
    </Card>
  );
}
