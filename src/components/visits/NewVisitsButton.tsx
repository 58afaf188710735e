import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme';
import {Button, useAnnouncement} from '../ui';

interface Props {
  count: number;
  onPress: () => void;
}

/** Floats over the top of a list. */
export function NewVisitsButton({count, onPress}: Props): ReactElement {
  const {t} = useTranslation();
  const label = t('visitList.newVisits', {count});
  useAnnouncement(label);
  return (
    <View style={styles.container}>
      <Button isCompact icon="arrowUp" label={label} onPress={onPress} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {position: 'absolute', top: spacing.sm, alignSelf: 'center'},
});
