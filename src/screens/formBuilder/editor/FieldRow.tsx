import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useIsInPortalOutlet} from 'react-native-sortables';
import {Column, Icon, Row} from '../../../components/ui';
import {findMissingLanguage} from '../../../forms/editing/translations';
import {joinLabels} from '../../../forms/labels';
import {selectErrors} from '../../../redux/formEditor/selectors';
import {sheetOpened} from '../../../redux/formEditor/slice';
import {useAppDispatch, useAppSelector} from '../../../redux/hooks';
import {colors, radii, shadows, spacing} from '../../../theme';
import {FieldSummaryRow} from '../components/FieldSummaryRow';
import {getFieldName, summarizeField, useWording} from '../descriptions';
import {DragHandle} from './DragHandle';
import {useOutlineWording, useRuleSubject} from './hooks';

interface Props {
  fieldId: string;
}

export function FieldRow({fieldId}: Props): ReactElement | null {
  const wording = useWording();
  const outlineWording = useOutlineWording();
  const {t, language} = outlineWording;
  const dispatch = useAppDispatch();
  const subject = useRuleSubject(fieldId);
  const source = useRuleSubject(subject?.field.visibleWhen?.fieldId);
  const hasError = useAppSelector(state =>
    selectErrors(state).some(error => error.fieldId === fieldId),
  );
  const isDragged = useIsInPortalOutlet();
  if (!subject) {
    return null;
  }

  const {field} = subject;
  const subtitle = joinLabels(
    hasError && t('formBuilder.editor.hasError'),
    findMissingLanguage(field.labelEn, field.labelEs) === language &&
      t(`formBuilder.editor.missing.${language}`),
    summarizeField(wording, subject, source),
  );
  return (
    <Row style={isDragged ? styles.dragged : styles.row}>
      <Column isFlexible>
        <FieldSummaryRow
          field={field}
          title={getFieldName(outlineWording, field)}
          subtitle={subtitle}
          right={hasError && <Icon name="circleAlert" color={colors.danger} />}
          onPress={() =>
            dispatch(sheetOpened({kind: 'field', elementId: fieldId}))
          }
        />
      </Column>
      <DragHandle elementId={fieldId} />
    </Row>
  );
}

const styles = StyleSheet.create({
  dragged: {
    marginHorizontal: -spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  row: {borderBottomWidth: 1, borderBottomColor: colors.divider},
});
