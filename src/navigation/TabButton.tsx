import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon, Text, Touchable} from '../components/ui';
import {colors, fonts, radii, sizes, spacing} from '../theme';
import type {TabDefinition} from './tabs';

/** Six labels fit 320 points up to this scale. A long press shows the label large on iOS. */
const MAX_LABEL_SCALE = 1.1;

interface Props {
  tab: TabDefinition;
  /** Otherwise a long label takes room from short ones. */
  hasEqualWidth: boolean;
  isSelected: boolean;
  onPress: () => void;
}

export function TabButton({
  tab,
  hasEqualWidth,
  isSelected,
  onPress,
}: Props): ReactElement {
  const {t} = useTranslation();
  const label = t(`common.tabs.${tab.name}`);
  const color = isSelected ? colors.accentText : colors.textSecondary;
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      haptic="selection"
      onPress={onPress}
      style={[styles.button, hasEqualWidth && styles.equalWidth]}>
      <View style={styles.iconArea}>
        {isSelected && <View style={styles.indicator} />}
        <Icon name={tab.icon} size={22} color={color} />
      </View>
      <Text
        variant="tab"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
        style={isSelected && styles.selectedLabel}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    minWidth: sizes.touch,
    minHeight: sizes.touch,
    alignItems: 'center',
    gap: spacing.xxs,
  },
  equalWidth: {flexBasis: 0},
  iconArea: {
    alignSelf: 'stretch',
    height: 32,
    marginHorizontal: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
  },
  indicator: {
    position: 'absolute',
    width: '100%',
    maxWidth: 54,
    height: '100%',
    borderRadius: radii.full,
    backgroundColor: colors.accentSoft,
  },
  selectedLabel: {fontFamily: fonts.black},
});
