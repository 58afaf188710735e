import {memo, type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import Sortable, {type SortableGridDragEndParams} from 'react-native-sortables';
import {shallowEqual} from 'react-redux';
import {Button, Column} from '../../../components/ui';
import {selectReferences} from '../../../redux/formEditor/selectors';
import {sheetOpened} from '../../../redux/formEditor/slice';
import {useAppDispatch, useAppSelector} from '../../../redux/hooks';
import {useServices} from '../../../services';
import {getPageStart, PageChips} from '../components/PageChips';
import {type DragProps, SORTABLE_PROPS} from './dragSettings';
import {useAddField, useMoveToStep} from './fieldActions';
import {FieldRow} from './FieldRow';
import {useEdit} from './hooks';

const PAGE_SIZE = 50;
/** How far a drag scrolls past this step, in points, to reach the steps around it. */
const MAX_DRAG_OVERSCROLL = 600;

interface Props extends DragProps {
  stepId: string;
}

function renderField({item}: {item: string}): ReactElement {
  return <FieldRow fieldId={item} />;
}

/** The questions of the expanded step. */
export const FieldList = memo(function FieldListContent({
  stepId,
  scrollRef,
  fieldDrag,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {haptics} = useServices();
  const dispatch = useAppDispatch();
  const edit = useEdit();
  const moveToStep = useMoveToStep();
  const addField = useAddField(stepId);
  const fieldIds = useAppSelector(
    state =>
      selectReferences(state)
        .steps.get(stepId)
        ?.step.fields.map(({id}) => id) ?? [],
    shallowEqual,
  );
  const [shownIndex, setShownIndex] = useState(0);
  const startIndex = getPageStart(shownIndex, fieldIds.length, PAGE_SIZE);

  function startDrag(): void {
    haptics.play('impact');
    fieldDrag.current = {sourceStepId: stepId, targetStepId: null};
  }

  function endDrag({
    key: fieldId,
    fromIndex,
    toIndex,
  }: SortableGridDragEndParams<string>): void {
    const {targetStepId} = fieldDrag.current;
    fieldDrag.current = {sourceStepId: null, targetStepId: null};
    if (targetStepId) {
      moveToStep(fieldId, targetStepId);
    } else if (fromIndex !== toIndex) {
      edit({kind: 'moveField', fieldId, stepId, index: startIndex + toIndex});
    }
  }

  return (
    <Column gap="sm">
      <PageChips
        itemCount={fieldIds.length}
        pageSize={PAGE_SIZE}
        startIndex={startIndex}
        onChange={setShownIndex}
      />
      <Sortable.Grid
        {...SORTABLE_PROPS}
        data={fieldIds.slice(startIndex, startIndex + PAGE_SIZE)}
        renderItem={renderField}
        scrollableRef={scrollRef}
        autoScrollMaxOverscroll={MAX_DRAG_OVERSCROLL}
        onDragStart={startDrag}
        onDragEnd={endDrag}
      />
      <Button
        variant="dashed"
        icon="plus"
        label={t('formBuilder.editor.addField')}
        onPress={() => {
          setShownIndex(fieldIds.length);
          addField();
        }}
      />
      <Button
        variant="text"
        icon="pencil"
        label={t('formBuilder.step.edit')}
        onPress={() => dispatch(sheetOpened({kind: 'step', elementId: stepId}))}
      />
    </Column>
  );
});
