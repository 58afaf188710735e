import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {colors} from '../../theme';
import {Icon} from './Icon';
import {RowContent, type RowContentProps} from './RowContent';
import {surfaces} from './surfaces';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface Props extends RowContentProps {
  /** May hold a control only when the row has no `onPress`. */
  right?: ReactNode;
  value?: string;
  onPress?: () => void;
  onLongPress?: () => void;
  hasChevron?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

export function ListRow({
  right,
  value,
  onPress,
  onLongPress,
  isDestructive = false,
  hasChevron = onPress !== undefined && !isDestructive,
  isDisabled = false,
  tone = isDestructive ? 'red' : 'blue',
  ...contentProps
}: Props): ReactElement {
  const content = (
    <RowContent
      {...contentProps}
      tone={tone}
      titleColor={isDestructive ? colors.danger : undefined}>
      {value ? (
        <Text variant="caption" align="right" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {right}
      {hasChevron && <Icon name="chevronRight" color={colors.textSecondary} />}
    </RowContent>
  );
  if (!onPress) {
    return content;
  }
  return (
    <Touchable
      disabled={isDisabled}
      onPress={() => onPress()}
      onLongPress={onLongPress}
      style={isDisabled && surfaces.disabled}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  value: {maxWidth: '45%'},
});
