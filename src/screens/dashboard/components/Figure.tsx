import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text, Touchable} from '../../../components/ui';
import {useFormatters} from '../../../i18n';
import {colors, sizes} from '../../../theme';

interface Props {
  label: string;
  /** Replaces an abbreviated `label` for screen readers. Voice Control needs it to start with `label`. */
  accessibleLabel?: string;
  /** Undefined while loading. */
  count: number | undefined;
  onPress?: () => void;
}

export function Figure({
  label,
  accessibleLabel = label,
  count,
  onPress,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {formatNumber} = useFormatters();
  const countText = count === undefined ? null : formatNumber(count);
  const name = `${countText ?? t('common.loading')} ${accessibleLabel}`;
  const content = (
    <>
      <Text variant="display" color={colors.textOnAccent}>
        {countText ?? '–'}
      </Text>
      <Text variant="caption" color={colors.textOnAccentSecondary}>
        {label}
      </Text>
    </>
  );

  return onPress ? (
    <Touchable aria-label={name} onPress={onPress} style={styles.figure}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={name} style={styles.figure}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  figure: {minWidth: sizes.touch, minHeight: sizes.touch, flexShrink: 1},
});
