import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useRef,
  useState,
} from 'react';
import {ScrollView, StyleSheet, TextInput, View} from 'react-native';
import {KeyboardEvents} from 'react-native-keyboard-controller';
import {colors, spacing} from '../../theme';

interface Props {
  hasFooter: boolean;
  children: ReactNode;
}

/** A sheet shrinks above the keyboard, so this scrolls the focused input back into view. */
export function SheetScrollView({hasFooter, children}: Props): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewportHeight = useRef(0);
  const contentHeight = useRef(0);
  const [isOverflowing, setIsOverflowing] = useState(false);

  function updateOverflow(): void {
    const hiddenHeight = contentHeight.current - viewportHeight.current;
    setIsOverflowing(viewportHeight.current > 0 && hiddenHeight > spacing.lg);
  }

  useEffect(() => {
    // On Android, React Native's own `Keyboard` observes the activity's window, not a modal's.
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () => {
      if (contentRef.current) {
        TextInput.State.currentlyFocusedInput()?.measureLayout(
          contentRef.current,
          (_left, top, _width, height) => {
            const bottomAlignedOffset =
              top + height + spacing.xxxl - viewportHeight.current;
            scrollViewRef.current?.scrollTo({
              y: Math.max(bottomAlignedOffset, 0),
            });
          },
        );
      }
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      onLayout={event => {
        viewportHeight.current = event.nativeEvent.layout.height;
        updateOverflow();
      }}
      onContentSizeChange={(_width, height) => {
        contentHeight.current = height;
        updateOverflow();
      }}
      style={hasFooter && isOverflowing && styles.overflowing}>
      <View ref={contentRef} collapsable={false} style={styles.content}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Marks where the content passes under the footer.
  overflowing: {borderBottomWidth: 1, borderBottomColor: colors.divider},
  content: {padding: spacing.lg, paddingTop: spacing.sm, gap: spacing.md},
});
