import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Banner} from '../../../components/ui';
import type {Action} from '../../../components/ui';
import {useServices} from '../../../services';
import {spacing} from '../../../theme';
import type {CaptureProblem} from '../useCapture';

export function ProblemBanner({
  problem,
}: {
  problem: CaptureProblem;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {links} = useServices();
  const actions: Partial<Record<CaptureProblem, Action>> = {
    storageFull: {
      label: t('photos.storage.freeUp'),
      onPress: () => navigation.navigate('Storage'),
    },
    pickerDenied: {
      label: t('common.openSettings'),
      onPress: links.openSettings,
    },
  };
  return (
    <View style={styles.banner}>
      <Banner
        tone="red"
        message={t(`camera.problems.${problem}`)}
        action={actions[problem]}
      />
    </View>
  );
}

const styles = StyleSheet.create({banner: {margin: spacing.md}});
