import {type ReactElement, type ReactNode, useCallback, useRef} from 'react';
import {
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {ScreenScrollView} from '../../../../components/ui';
import {spacing} from '../../../../theme';
import {type CardSlot, WINDOW_SIZE} from '../../cardWindow';
import {CARD_GAP, useCardWindow} from '../../hooks/useCardWindow';
import {ScrollToViewContext} from '../../hooks/useScrollOnFocus';
import type {QuestionGroup} from '../../questions';
import {QuestionGroupCard} from './QuestionGroupCard';

/** A longer animation would cross unmounted cards, whose heights are only estimates. */
const MAX_ANIMATED_DISTANCE = 1200;
/** Holds the visible cards still when one above them replaces its estimated height. */
const SCROLL_ANCHOR = {minIndexForVisible: 0};

interface Props {
  header: ReactNode;
  groups: QuestionGroup[];
}

/**
 * A step's cards, of which only those near the viewport are mounted. FlashList would
 * recycle the focused input, and FlatList cannot scroll to a card it has not measured.
 */
export function QuestionList({header, groups}: Props): ReactElement {
  const {slots, recordHeight, followScroll} = useCardWindow(groups);
  const scrollViewRef = useRef<ScrollView>(null);
  const headerRef = useRef<View>(null);
  const scrollOffset = useRef(0);
  const isMotionReduced = useReducedMotion();

  const scrollToView = useCallback(
    (view: View) =>
      headerRef.current?.measureInWindow((_headerLeft, headerTop) =>
        view.measureInWindow((_left, top) => {
          const y = Math.max(top - headerTop - spacing.xl, 0);
          const distance = Math.abs(y - scrollOffset.current);
          scrollViewRef.current?.scrollTo({
            y,
            animated: !isMotionReduced && distance <= MAX_ANIMATED_DISTANCE,
          });
        }),
      ),
    [isMotionReduced],
  );

  function handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void {
    scrollOffset.current = event.nativeEvent.contentOffset.y;
    followScroll(scrollOffset.current);
  }

  function renderSlot({index, spacerHeight}: CardSlot): ReactNode {
    const group = groups[index];
    return group && spacerHeight === null ? (
      <QuestionGroupCard
        key={group[0].key}
        questions={group}
        onMeasured={recordHeight}
      />
    ) : (
      <View key={`spacer ${index}`} style={{height: spacerHeight}} />
    );
  }

  return (
    <ScrollToViewContext value={scrollToView}>
      <ScreenScrollView
        ref={scrollViewRef}
        testID="question-list"
        onScroll={handleScroll}
        maintainVisibleContentPosition={
          groups.length > WINDOW_SIZE ? SCROLL_ANCHOR : undefined
        }
        contentContainerStyle={styles.content}>
        <View ref={headerRef} collapsable={false}>
          {header}
        </View>
        {slots.map(renderSlot)}
      </ScreenScrollView>
    </ScrollToViewContext>
  );
}

const styles = StyleSheet.create({
  content: {gap: CARD_GAP},
});
