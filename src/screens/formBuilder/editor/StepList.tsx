import {type ReactElement, useCallback, useRef} from 'react';
import Animated, {useAnimatedRef} from 'react-native-reanimated';
import Sortable, {type SortableGridDragEndParams} from 'react-native-sortables';
import {shallowEqual} from 'react-redux';
import {
  Button,
  ListRow,
  RowGroup,
  useContentPadding,
} from '../../../components/ui';
import {createStep} from '../../../forms/editing/elements';
import {joinLabels} from '../../../forms/labels';
import {selectDefinition} from '../../../redux/formEditor/selectors';
import {sheetOpened, stepExpanded} from '../../../redux/formEditor/slice';
import {useAppDispatch, useAppSelector} from '../../../redux/hooks';
import {useServices} from '../../../services';
import {spacing} from '../../../theme';
import {type FieldDrag, SORTABLE_PROPS} from './dragSettings';
import {useCapacityCheck, useEdit, useOutlineWording} from './hooks';
import {PublicationBanner} from './PublicationBanner';
import {StepCard} from './StepCard';
import {TranslationsBanner} from './TranslationsBanner';

function FormNameRow(): ReactElement {
  const wording = useOutlineWording();
  const dispatch = useAppDispatch();
  const {icon, tone, titles} = useAppSelector(state => {
    const definition = selectDefinition(state);
    return {
      icon: definition.icon,
      tone: definition.tone,
      titles: joinLabels(definition.titleEn, definition.titleEs),
    };
  }, shallowEqual);
  return (
    <RowGroup>
      <ListRow
        icon={icon}
        tone={tone}
        title={wording.t('formBuilder.settings.title')}
        subtitle={titles}
        onPress={() => dispatch(sheetOpened({kind: 'form'}))}
      />
    </RowGroup>
  );
}

export function StepList(): ReactElement {
  const {t, language} = useOutlineWording();
  const {haptics} = useServices();
  const dispatch = useAppDispatch();
  const edit = useEdit();
  const hasCapacity = useCapacityCheck();
  const contentPadding = useContentPadding();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const fieldDrag = useRef<FieldDrag>({sourceStepId: null, targetStepId: null});
  const stepIds = useAppSelector(
    state => selectDefinition(state).steps.map(({id}) => id),
    shallowEqual,
  );

  const renderStep = useCallback(
    ({item}: {item: string}) => (
      <StepCard stepId={item} scrollRef={scrollRef} fieldDrag={fieldDrag} />
    ),
    [scrollRef],
  );

  function moveStep({
    key,
    fromIndex,
    toIndex,
  }: SortableGridDragEndParams<string>): void {
    if (fromIndex !== toIndex) {
      edit({kind: 'moveStep', stepId: key, index: toIndex});
    }
  }

  function addStep(): void {
    if (hasCapacity(1, 0)) {
      const step = createStep();
      edit({kind: 'insertStep', step, index: stepIds.length});
      dispatch(stepExpanded(step.id));
      dispatch(sheetOpened({kind: 'step', elementId: step.id, isNew: true}));
    }
  }

  return (
    <Animated.ScrollView
      ref={scrollRef}
      contentContainerStyle={[contentPadding, {gap: spacing.md}]}>
      <PublicationBanner />
      <TranslationsBanner language={language} />
      <FormNameRow />
      <Sortable.Grid
        {...SORTABLE_PROPS}
        data={stepIds}
        renderItem={renderStep}
        rowGap={spacing.md}
        scrollableRef={scrollRef}
        onDragStart={() => haptics.play('impact')}
        onDragEnd={moveStep}
      />
      <Button
        variant="secondary"
        icon="plus"
        label={t('formBuilder.editor.addStep')}
        onPress={addStep}
      />
    </Animated.ScrollView>
  );
}
