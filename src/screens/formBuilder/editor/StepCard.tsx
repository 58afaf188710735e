import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Sortable, {useIsInPortalOutlet} from 'react-native-sortables';
import {Accordion} from '../../../components/ui';
import {joinLabels} from '../../../forms/labels';
import {
  selectDefinition,
  selectEditor,
  selectErrors,
  selectReferences,
} from '../../../redux/formEditor/selectors';
import {stepCollapsed, stepExpanded} from '../../../redux/formEditor/slice';
import {useAppDispatch, useAppSelector} from '../../../redux/hooks';
import {colors, radii, shadows} from '../../../theme';
import {getStepName, summarizeStep} from '../descriptions';
import {DragHandle} from './DragHandle';
import type {DragProps} from './dragSettings';
import {FieldList} from './FieldList';
import {useOutlineWording} from './hooks';

interface Props extends DragProps {
  stepId: string;
}

export function StepCard({
  stepId,
  scrollRef,
  fieldDrag,
}: Props): ReactElement | null {
  const wording = useOutlineWording();
  const {t} = wording;
  const dispatch = useAppDispatch();
  const step = useAppSelector(
    state => selectReferences(state).steps.get(stepId)?.step,
  );
  const index = useAppSelector(state =>
    selectDefinition(state).steps.findIndex(({id}) => id === stepId),
  );
  const isExpanded = useAppSelector(
    state => selectEditor(state).expandedStepIds[stepId] === true,
  );
  const hasError = useAppSelector(state =>
    selectErrors(state).some(
      error => error.stepId === stepId && error.code !== 'emptyStep',
    ),
  );
  const [isDropTarget, setIsDropTarget] = useState(false);
  const isDragged = useIsInPortalOutlet();
  if (!step) {
    return null;
  }

  function enterZone(): void {
    const {sourceStepId} = fieldDrag.current;
    if (sourceStepId !== null && sourceStepId !== stepId) {
      fieldDrag.current.targetStepId = stepId;
      setIsDropTarget(true);
    }
  }

  function leaveZone(): void {
    if (fieldDrag.current.targetStepId === stepId) {
      fieldDrag.current.targetStepId = null;
    }
    setIsDropTarget(false);
  }

  return (
    <Sortable.BaseZone
      style={isDragged && styles.dragged}
      onItemEnter={enterZone}
      onItemLeave={leaveZone}
      onItemDrop={() => setIsDropTarget(false)}>
      <Accordion
        left={<DragHandle elementId={stepId} />}
        title={joinLabels(String(index + 1), getStepName(wording, step))}
        subtitle={joinLabels(
          hasError && t('formBuilder.editor.hasError'),
          summarizeStep(wording, step),
        )}
        isExpanded={isExpanded}
        onToggle={() =>
          dispatch(isExpanded ? stepCollapsed(stepId) : stepExpanded(stepId))
        }>
        <FieldList
          stepId={stepId}
          scrollRef={scrollRef}
          fieldDrag={fieldDrag}
        />
      </Accordion>
      {hasError && <View style={styles.outline} />}
      {isDropTarget && (
        <View
          testID="drop-target"
          style={[styles.outline, styles.dropTarget]}
        />
      )}
    </Sortable.BaseZone>
  );
}

const styles = StyleSheet.create({
  dragged: {borderRadius: radii.card, backgroundColor: colors.surface},
  outline: {
    ...StyleSheet.absoluteFill,
    pointerEvents: 'none',
    borderWidth: 2,
    borderRadius: radii.card,
    borderColor: colors.dangerBorder,
  },
  dropTarget: {borderColor: colors.accent, boxShadow: shadows.focus},
});
