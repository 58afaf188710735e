import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {shallowEqual} from 'react-redux';
import {
  BottomSheet,
  Button,
  Divider,
  DoneButton,
  type OverlayProps,
  SwitchRow,
  useActionAfterClose,
} from '../../../components/ui';
import {MAX_REQUIRED_INSTANCE_COUNT} from '../../../forms/definitionLimits';
import type {StepSettings} from '../../../forms/editing/edits';
import {duplicateStep} from '../../../forms/editing/elements';
import {useRetainedValue} from '../../../hooks/useRetainedValue';
import {
  selectDefinition,
  selectReferences,
} from '../../../redux/formEditor/selectors';
import type {EditorSheet} from '../../../redux/formEditor/slice';
import {useAppSelector} from '../../../redux/hooks';
import type {Repeat} from '../../../types';
import {useAddField} from '../editor/fieldActions';
import {useCapacityCheck, useEdit} from '../editor/hooks';
import {AmountField} from './AmountField';
import {BilingualField} from './BilingualField';
import {ConditionRow} from './ConditionRow';
import {ElementActions} from './ElementActions';
import {ElementErrors} from './ElementErrors';
import {PositionRow} from './PositionRow';

interface Props extends OverlayProps {
  sheet: EditorSheet;
}

interface RepeatProps {
  repeat: Repeat | null | undefined;
  onChange: (repeat: Repeat | null) => void;
}

function RepeatSettings({repeat, onChange}: RepeatProps): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      <SwitchRow
        title={t('formBuilder.step.repeat')}
        subtitle={t('formBuilder.step.repeatDescription')}
        value={Boolean(repeat)}
        onChange={isOn =>
          onChange(
            isOn ? {itemLabelEn: '', itemLabelEs: '', minCount: 1} : null,
          )
        }
      />
      {repeat && (
        <>
          <BilingualField
            label={t('formBuilder.step.itemLabel')}
            english={repeat.itemLabelEn}
            spanish={repeat.itemLabelEs}
            getPlaceholder={lng =>
              t('formBuilder.step.itemLabelExample', {lng})
            }
            onChange={(itemLabelEn, itemLabelEs) =>
              onChange({...repeat, itemLabelEn, itemLabelEs})
            }
          />
          <AmountField
            label={t('formBuilder.step.minCount')}
            initialValue={repeat.minCount ?? 0}
            maxCount={MAX_REQUIRED_INSTANCE_COUNT}
            onChange={minCount => onChange({...repeat, minCount})}
          />
        </>
      )}
    </>
  );
}

export function StepSheet({
  sheet: {elementId: stepId = '', isNew},
  ...overlayProps
}: Props): ReactElement | null {
  const {t} = useTranslation();
  const edit = useEdit();
  const hasCapacity = useCapacityCheck();
  const addField = useAddField(stepId);
  const {closeThenRun, runPendingAction} = useActionAfterClose(
    overlayProps.onClose,
  );
  const {steps} = useAppSelector(selectDefinition);
  // A deleted step stays on the closing sheet.
  const location = useRetainedValue(
    useAppSelector(
      state => selectReferences(state).steps.get(stepId),
      shallowEqual,
    ),
  );
  if (!location) {
    return null;
  }

  const {step, position} = location;
  const index = steps.indexOf(step);
  const changeStep = (changes: Partial<StepSettings>): void =>
    edit({kind: 'changeStep', stepId, changes});

  function insertCopy(): string | null {
    if (!hasCapacity(1, step.fields.length)) {
      return null;
    }
    const copy = duplicateStep(step);
    edit({kind: 'insertStep', step: copy, index: index + 1});
    return copy.id;
  }

  return (
    <BottomSheet
      {...overlayProps}
      onClosed={runPendingAction}
      contentKey={stepId}
      title={t('formBuilder.step.title')}
      headerRight={
        !isNew && (
          <ElementActions
            subject="step"
            deletion={{kind: 'deleteStep', stepId}}
            insertCopy={insertCopy}
          />
        )
      }
      footer={<DoneButton onPress={overlayProps.onClose} />}>
      {!isNew && <ElementErrors stepId={stepId} />}
      {!isNew && step.fields.length === 0 && (
        <Button
          variant="dashed"
          icon="plus"
          label={t('formBuilder.step.addFirstField')}
          onPress={() => closeThenRun(addField)}
        />
      )}
      <BilingualField
        label={t('formBuilder.step.name')}
        english={step.labelEn}
        spanish={step.labelEs}
        autoFocus={isNew}
        onChange={(labelEn, labelEs) => changeStep({labelEn, labelEs})}
      />
      <RepeatSettings
        repeat={step.repeat}
        onChange={repeat => changeStep({repeat})}
      />
      <View>
        <Divider />
        <ConditionRow
          title={t('formBuilder.condition.title')}
          emptyText={t('formBuilder.condition.always')}
          condition={step.visibleWhen}
          position={position}
          onChange={visibleWhen => changeStep({visibleWhen})}
        />
        <Divider />
      </View>
      <PositionRow
        subject="step"
        index={index}
        siblingCount={steps.length}
        onMove={newIndex => edit({kind: 'moveStep', stepId, index: newIndex})}
      />
    </BottomSheet>
  );
}
