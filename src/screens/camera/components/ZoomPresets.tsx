import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Row, Text} from '../../../components/ui';
import {useFormatters} from '../../../i18n';
import type {CameraCapabilities} from '../../../services/camera';
import {colors} from '../../../theme';
import {mediaColors} from '../../../theme/media';
import {OverlayButton} from './OverlayButton';

interface Props {
  capabilities: CameraCapabilities;
  zoom: number;
  onChange: (zoom: number) => void;
}

export function ZoomPresets({
  capabilities: {minZoom, maxZoom},
  zoom,
  onChange,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {formatNumber} = useFormatters();
  const presets = [...new Set([minZoom, 1, 2])].filter(
    preset => preset >= minZoom && preset <= maxZoom,
  );
  // After a pinch, the preset just below shows the exact factor.
  const activePreset = Math.max(...presets.filter(preset => preset <= zoom));
  return (
    <Row gap="xs" role="radiogroup" aria-label={t('camera.zoom')}>
      {presets.map(preset => {
        const isActive = preset === activePreset;
        return (
          <OverlayButton
            key={preset}
            role="radio"
            aria-checked={isActive}
            aria-label={`${formatNumber(preset, 1)}×`}
            onPress={() => onChange(preset)}>
            <Text
              variant="pill"
              maxFontSizeMultiplier={1.3}
              color={isActive ? colors.highlight : mediaColors.text}>
              {isActive ? `${formatNumber(zoom, 1)}×` : formatNumber(preset, 1)}
            </Text>
          </OverlayButton>
        );
      })}
    </Row>
  );
}
