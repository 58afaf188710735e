import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {spacing} from '../../theme';
import {
  KeyboardScrollView,
  type KeyboardScrollViewProps,
} from './KeyboardScrollView';
import {useContentPadding} from './useContentPadding';

export function ScreenScrollView({
  contentContainerStyle,
  ...scrollProps
}: KeyboardScrollViewProps): ReactElement {
  const contentPadding = useContentPadding();
  return (
    <KeyboardScrollView
      {...scrollProps}
      contentContainerStyle={[
        styles.content,
        contentPadding,
        contentContainerStyle,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, gap: spacing.md},
});
