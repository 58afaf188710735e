import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button, Column, IconButton, Row} from '../../../components/ui';
import {spacing} from '../../../theme';
import {mediaColors} from '../../../theme/media';
import {ShutterButton} from './ShutterButton';
import {Upright} from './Upright';

interface Props {
  photoCount: number;
  canShoot: boolean;
  isClosing: boolean;
  onShoot: () => Promise<boolean>;
  onPickPhotos: () => void;
  onDone: () => void;
}

export function CameraControls({
  photoCount,
  canShoot,
  isClosing,
  onShoot,
  onPickPhotos,
  onDone,
}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <Row gap="sm" style={styles.controls}>
      <Column align="flex-start" isFlexible>
        <Upright>
          <IconButton
            variant="plain"
            icon="images"
            color={mediaColors.text}
            label={t('camera.library')}
            onPress={onPickPhotos}
          />
        </Upright>
      </Column>
      <ShutterButton isDisabled={!canShoot} onShoot={onShoot} />
      <Column align="flex-end" isFlexible>
        <Row style={styles.done}>
          <Button
            label={
              photoCount > 0 && !isClosing
                ? t('camera.doneWithCount', {photoCount})
                : t('common.done')
            }
            isCompact
            isFlexible
            isLoading={isClosing}
            onPress={onDone}
          />
        </Row>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  controls: {
    paddingHorizontal: spacing.md,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
  done: {width: '100%', maxWidth: 116},
});
