import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, View} from 'react-native';
import {useErrorMessage} from '../../i18n';
import {useServices} from '../../services';
import {useSession} from '../../session/hooks';
import type {QueuedCapture} from '../../sync/media/CaptureQueue';
import {radii, spacing, tones} from '../../theme';
import {Icon, MenuSheet, Touchable, useDisclosure, useErrorToast} from '../ui';
import {PhotoTile} from './PhotoTile';

interface Props {
  capture: QueuedCapture;
  size?: number;
}

function CaptureImage({capture}: Props): ReactElement {
  const {files} = useServices();
  return (
    <Image
      aria-hidden
      source={{uri: files.getUri(capture.file)}}
      resizeMethod="resize"
      fadeDuration={0}
      style={StyleSheet.absoluteFill}
    />
  );
}

function BlockedCaptureTile({capture, size}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {captureQueue} = useSession().media;
  const getErrorMessage = useErrorMessage();
  const showError = useErrorToast();
  const menu = useDisclosure();
  return (
    <>
      <Touchable aria-label={t('photos.notReady')} onPress={menu.open}>
        <PhotoTile size={size}>
          <CaptureImage capture={capture} />
          <View style={styles.warning}>
            <Icon name="triangleAlert" size={16} color={tones.amber.text} />
          </View>
        </PhotoTile>
      </Touchable>
      <MenuSheet
        isVisible={menu.isVisible}
        onClose={menu.close}
        title={t('photos.notReady')}
        subtitle={getErrorMessage(capture.error)}
        items={[
          {
            label: t('common.retry'),
            icon: 'refreshCw',
            onPress: () => captureQueue.retryCaptures(),
          },
          {
            label: t('photos.storage.freeUp'),
            icon: 'hardDrive',
            onPress: () => navigation.navigate('Storage'),
          },
          {
            label: t('photos.deleteForGood'),
            icon: 'trash',
            isDestructive: true,
            onPress: () =>
              captureQueue.discardCapture(capture.id).catch(showError),
          },
        ]}
      />
    </>
  );
}

/** A shot that is not a photo yet. */
export function CaptureTile({capture, size}: Props): ReactElement {
  const {t} = useTranslation();
  if (capture.error) {
    return <BlockedCaptureTile capture={capture} size={size} />;
  }
  return (
    <PhotoTile
      accessible
      role="img"
      aria-label={t('photos.saving')}
      size={size}>
      {capture.isDurable && <CaptureImage capture={capture} />}
    </PhotoTile>
  );
}

const styles = StyleSheet.create({
  warning: {
    padding: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: tones.amber.fill,
  },
});
