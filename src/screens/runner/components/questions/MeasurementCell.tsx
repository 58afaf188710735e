import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {getHelpText, getLabel} from '../../../../forms/labels';
import {useLanguage} from '../../../../i18n';
import {spacing} from '../../../../theme';
import {useScrollOnFocus} from '../../hooks/useScrollOnFocus';
import type {Question} from '../../questions';
import {FieldInput} from '../inputs/FieldInput';
import {QuestionHints} from './QuestionHints';

/** A longer label would wrap in half of a card. */
const MAX_HALF_WIDTH_LABEL_LENGTH = 18;

interface Props {
  question: Question;
}

/** One length or result. It takes half of the card when its text is short. */
export function MeasurementCell({question}: Props): ReactElement {
  const language = useLanguage();
  const {field, focus, total} = question;
  const label = getLabel(field, language);
  const viewRef = useScrollOnFocus(focus);
  const isFullWidth =
    label.length > MAX_HALF_WIDTH_LABEL_LENGTH ||
    getHelpText(field, language) !== '' ||
    (field.type === 'calculated' && total !== null);
  return (
    <View
      ref={viewRef}
      role="group"
      aria-label={label}
      style={[styles.cell, isFullWidth && styles.fullWidth]}>
      <FieldInput question={question} />
      <QuestionHints field={field} />
    </View>
  );
}

const styles = StyleSheet.create({
  cell: {flexGrow: 1, flexBasis: '45%', gap: spacing.xs},
  fullWidth: {flexBasis: '100%'},
});
