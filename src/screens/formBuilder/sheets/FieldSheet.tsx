import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {shallowEqual} from 'react-redux';
import {
  BottomSheet,
  Column,
  Divider,
  DoneButton,
  ListRow,
  OptionRow,
  type OverlayProps,
  Row,
} from '../../../components/ui';
import {
  changeFieldType,
  createElementId,
} from '../../../forms/editing/elements';
import type {FieldLocation} from '../../../forms/referenceChecks';
import {useRetainedValue} from '../../../hooks/useRetainedValue';
import {selectReferences} from '../../../redux/formEditor/selectors';
import {
  type EditorSheet,
  typeChoiceToggled,
} from '../../../redux/formEditor/slice';
import {useAppDispatch, useAppSelector} from '../../../redux/hooks';
import {spacing} from '../../../theme';
import type {FormField} from '../../../types';
import {useCapacityCheck, useEdit} from '../editor/hooks';
import {FIELD_TYPE_TILES, FIELD_TYPES} from '../fieldTypes';
import {BilingualField} from './BilingualField';
import {ElementActions} from './ElementActions';
import {ElementErrors} from './ElementErrors';
import {FieldPosition} from './FieldPosition';
import {FieldRules} from './FieldRules';
import {FieldUsage} from './FieldUsage';
import {type FieldSectionProps, TypeSettings} from './TypeSettings';

interface Props extends OverlayProps {
  sheet: EditorSheet;
}

function TypeList({
  location: {field},
  onChange,
  isNew,
}: FieldSectionProps & {isNew?: boolean}): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const hasChosenType = !isNew || Boolean(field.labelEn || field.labelEs);
  return (
    <View role="radiogroup" aria-label={t('formBuilder.field.answerType')}>
      {FIELD_TYPES.map(type => (
        <OptionRow
          key={type}
          {...FIELD_TYPE_TILES[type]}
          title={t(`formBuilder.types.${type}`)}
          subtitle={t(`formBuilder.typeDescriptions.${type}`)}
          isSelected={hasChosenType && type === field.type}
          onPress={() => {
            onChange(changeFieldType(field, type));
            dispatch(typeChoiceToggled());
          }}
        />
      ))}
    </View>
  );
}

function FieldSheetHeader({field, step}: FieldLocation): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const edit = useEdit();
  const hasCapacity = useCapacityCheck();

  function insertCopy(): string | null {
    if (!hasCapacity(0, 1)) {
      return null;
    }
    const copy = {...field, id: createElementId()};
    edit({
      kind: 'insertField',
      field: copy,
      stepId: step.id,
      index: step.fields.indexOf(field) + 1,
    });
    return copy.id;
  }

  return (
    <Row gap="none" style={styles.header}>
      <Column isFlexible>
        <ListRow
          {...FIELD_TYPE_TILES[field.type]}
          title={t(`formBuilder.types.${field.type}`)}
          subtitle={t('formBuilder.field.changeType')}
          hasChevron={false}
          onPress={() => dispatch(typeChoiceToggled())}
        />
      </Column>
      <ElementActions
        subject="field"
        deletion={{kind: 'deleteField', fieldId: field.id}}
        insertCopy={insertCopy}
      />
    </Row>
  );
}

function FieldSettings({
  isNew,
  ...sectionProps
}: FieldSectionProps & {isNew?: boolean}): ReactElement {
  const {t} = useTranslation();
  const {
    location: {field, step},
    onChange,
  } = sectionProps;
  return (
    <>
      {!isNew && <ElementErrors stepId={step.id} fieldId={field.id} />}
      <BilingualField
        label={t('formBuilder.field.title')}
        english={field.labelEn}
        spanish={field.labelEs}
        autoFocus={isNew}
        onChange={(labelEn, labelEs) => onChange({...field, labelEn, labelEs})}
      />
      <TypeSettings {...sectionProps} />
      <FieldRules {...sectionProps} />
      <BilingualField
        isLongText
        label={t('formBuilder.field.help')}
        english={field.helpEn}
        spanish={field.helpEs}
        onChange={(helpEn, helpEs) => onChange({...field, helpEn, helpEs})}
      />
      <FieldUsage {...sectionProps} />
      <Divider />
      <FieldPosition location={sectionProps.location} />
    </>
  );
}

export function FieldSheet({
  sheet: {elementId = '', isChoosingType, isNew},
  ...overlayProps
}: Props): ReactElement | null {
  const {t} = useTranslation();
  const edit = useEdit();
  // A deleted question stays on the closing sheet.
  const location = useRetainedValue(
    useAppSelector(
      state => selectReferences(state).fields.get(elementId),
      shallowEqual,
    ),
  );
  if (!location) {
    return null;
  }

  const sectionProps = {
    location,
    isNew,
    onChange: (field: FormField) => edit({kind: 'changeField', field}),
  };
  return isChoosingType ? (
    <BottomSheet
      {...overlayProps}
      contentKey="type"
      title={t('formBuilder.field.answerType')}>
      <TypeList {...sectionProps} />
    </BottomSheet>
  ) : (
    <BottomSheet
      {...overlayProps}
      contentKey={elementId}
      title={t('formBuilder.field.title')}
      header={<FieldSheetHeader {...location} />}
      footer={<DoneButton onPress={overlayProps.onClose} />}>
      <FieldSettings {...sectionProps} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  header: {marginRight: -spacing.md},
});
