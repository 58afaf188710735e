import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {PhotoThumbnail} from '../../../components/photos/PhotoThumbnail';
import {Icon, Touchable} from '../../../components/ui';
import {colors, radii, spacing} from '../../../theme';
import type {Photo} from '../../../types';

interface Props {
  photo: Photo;
  label: string;
  /** Undefined outside selection mode. */
  isSelected?: boolean;
  onOpen: () => void;
  onToggle: () => void;
}

export function SelectablePhoto({
  photo,
  label,
  isSelected,
  onOpen,
  onToggle,
}: Props): ReactElement {
  const isSelecting = isSelected !== undefined;
  return (
    <Touchable
      role={isSelecting ? 'checkbox' : 'button'}
      aria-label={label}
      aria-checked={isSelected}
      onPress={isSelecting ? onToggle : onOpen}
      onLongPress={onToggle}>
      <PhotoThumbnail photo={photo} />
      {isSelected && <View style={[StyleSheet.absoluteFill, styles.outline]} />}
      {isSelecting && (
        <View style={[styles.mark, isSelected && styles.checkedMark]}>
          {isSelected && (
            <Icon name="check" size={16} color={colors.textOnAccent} />
          )}
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  outline: {
    borderWidth: 3,
    borderRadius: radii.small,
    borderColor: colors.accent,
  },
  mark: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radii.full,
    borderColor: colors.surface,
    backgroundColor: colors.backdrop,
  },
  checkedMark: {backgroundColor: colors.accent},
});
