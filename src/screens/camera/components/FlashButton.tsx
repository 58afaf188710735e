import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {IconButton, Text} from '../../../components/ui';
import type {FlashMode} from '../../../services/camera';
import {colors, spacing} from '../../../theme';
import {mediaColors} from '../../../theme/media';
import {Upright} from './Upright';

const NEXT_MODES: Record<FlashMode, FlashMode> = {
  off: 'auto',
  auto: 'on',
  on: 'off',
};

interface Props {
  mode: FlashMode;
  onChange: (mode: FlashMode) => void;
}

export function FlashButton({mode, onChange}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <Upright>
      <IconButton
        variant="plain"
        icon={mode === 'off' ? 'zapOff' : 'zap'}
        color={mode === 'off' ? mediaColors.text : colors.highlight}
        label={t(`camera.flash.${mode}`)}
        onPress={() => onChange(NEXT_MODES[mode])}
      />
      {mode === 'auto' && (
        <Text
          aria-hidden
          variant="pill"
          color={colors.highlight}
          style={styles.autoMark}>
          {t('camera.flash.autoMark')}
        </Text>
      )}
    </Upright>
  );
}

const styles = StyleSheet.create({
  autoMark: {
    position: 'absolute',
    right: spacing.xs,
    bottom: spacing.xs,
    pointerEvents: 'none',
  },
});
