import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme';
import {Button} from '../ui';

interface Props {
  count: number;
  onPress: () => void;
}

/** Floats over the top of a list. */
export function NewVisitsButton({count, onPress}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <View aria-live="polite" style={styles.container}>
      <Button
        isCompact
        icon="arrowUp"
        label={t('visitList.newVisits', {count})}
        onPress={onPress}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {position: 'absolute', top: spacing.sm, alignSelf: 'center'},
});
