import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Column, RequiredMark, Row, Text} from '../../../../components/ui';
import {getLabel} from '../../../../forms/labels';
import {useLanguage} from '../../../../i18n';
import {spacing} from '../../../../theme';
import {useScrollOnFocus} from '../../hooks/useScrollOnFocus';
import type {Question} from '../../questions';
import {FieldInput} from '../inputs/FieldInput';
import {AnswerDetails} from './AnswerDetails';
import {DetailButtons} from './DetailButtons';
import {QuestionHints} from './QuestionHints';

interface Props {
  question: Question;
}

export function QuestionBlock({question}: Props): ReactElement {
  const {field, focus} = question;
  const label = getLabel(field, useLanguage());
  const viewRef = useScrollOnFocus(focus);
  return (
    <View ref={viewRef} role="group" aria-label={label} style={styles.block}>
      <Column gap="xs">
        <Row gap="xs" align="flex-start">
          <Text variant="card" style={styles.label}>
            {label}
            {field.required && <RequiredMark />}
          </Text>
          {!question.asksForDetails && (
            <Row gap="none" style={styles.buttons}>
              <DetailButtons question={question} />
            </Row>
          )}
        </Row>
        <QuestionHints field={field} />
      </Column>
      <FieldInput question={question} />
      <AnswerDetails question={question} isLabelHidden />
    </View>
  );
}

const styles = StyleSheet.create({
  block: {gap: spacing.md},
  label: {flex: 1},
  // The touch areas extend into the card's padding.
  buttons: {marginVertical: -spacing.md, marginRight: -spacing.md},
});
