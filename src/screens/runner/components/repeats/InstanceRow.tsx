import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {PhotoThumbnail} from '../../../../components/photos/PhotoThumbnail';
import {Card, Column, Icon, Row, Text} from '../../../../components/ui';
import {formatAnswer} from '../../../../forms/formatAnswer';
import {joinLabels} from '../../../../forms/labels';
import {formatInstanceTitle} from '../../../../forms/summary';
import {useLanguage} from '../../../../i18n';
import {colors, spacing, tones} from '../../../../theme';
import type {FormField, Language, VisitPhoto} from '../../../../types';
import type {SectionStatus} from '../../progress';
import {STATUS_MARK_SIZE, StatusMark} from '../StatusMark';

/** The types whose answer means something without its question, most telling first. */
const SUMMARY_TYPES: FormField['type'][][] = [
  ['text', 'note'],
  ['calculated'],
  ['choice'],
];

interface Props {
  section: SectionStatus;
  number: number;
  photo: VisitPhoto | undefined;
  onPress: () => void;
}

export function InstanceRow({
  section,
  number,
  photo,
  onPress,
}: Props): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  const remainingCount = section.blockingAnswers.length;
  const summary = summarizeAnswers(section, language);
  return (
    <Card
      accessibilityHint={
        section.badCount > 0
          ? t('runner.badResults', {count: section.badCount})
          : undefined
      }
      onPress={onPress}
      style={styles.card}>
      <Row gap="md">
        {photo ? (
          <PhotoThumbnail photo={photo} size={STATUS_MARK_SIZE} />
        ) : (
          <StatusMark number={number} isComplete={remainingCount === 0} />
        )}
        <Column gap="xxs" isFlexible>
          <Text variant="card" numberOfLines={2}>
            {formatInstanceTitle(section, language)}
          </Text>
          {summary !== '' && (
            <Text variant="caption" numberOfLines={2}>
              {summary}
            </Text>
          )}
          {remainingCount > 0 && (
            <Text variant="caption" color={tones.amber.text}>
              {t('runner.answersLeft', {count: remainingCount})}
            </Text>
          )}
        </Column>
        {section.badCount > 0 && <Icon name="flag" color={colors.danger} />}
        <Icon name="chevronRight" color={colors.textSecondary} />
      </Row>
    </Card>
  );
}

function summarizeAnswers(section: SectionStatus, language: Language): string {
  const answers = section.answers.filter(
    ({field, value}) =>
      value !== null && field.semanticRole !== 'instanceTitle',
  );
  return joinLabels(
    ...SUMMARY_TYPES.flatMap(
      types => answers.find(({field}) => types.includes(field.type)) ?? [],
    ).map(answer => formatAnswer(answer, language)),
  );
}

const styles = StyleSheet.create({
  card: {paddingVertical: spacing.md},
});
