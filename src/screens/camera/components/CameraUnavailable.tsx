import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {
  Button,
  Column,
  Icon,
  Text,
  useAnnouncement,
} from '../../../components/ui';
import type {Action} from '../../../components/ui';
import {useServices} from '../../../services';
import type {CameraFailure} from '../../../services/camera';
import {spacing} from '../../../theme';
import {mediaColors} from '../../../theme/media';

type Reason = CameraFailure | 'denied';

interface Props {
  reason: Reason;
  onRetry: () => void;
  onOpenSystemCamera: () => void;
  onPickPhotos: () => void;
}

export function CameraUnavailable({
  reason,
  onRetry,
  onOpenSystemCamera,
  onPickPhotos,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {links} = useServices();
  const title = t(`camera.unavailable.${reason}.title`);
  useAnnouncement(title);
  const retry = {label: t('common.retry'), onPress: onRetry};
  const library = {label: t('camera.library'), onPress: onPickPhotos};
  const systemCamera = {
    label: t('camera.systemCamera'),
    onPress: onOpenSystemCamera,
  };
  const actions: Record<Reason, Action[]> = {
    denied: [
      {label: t('common.openSettings'), onPress: links.openSettings},
      library,
    ],
    missing: [library],
    busy: [retry, systemCamera],
    failed: [systemCamera, retry],
  };
  return (
    <ScrollView
      style={[StyleSheet.absoluteFill, styles.panel]}
      contentContainerStyle={styles.content}>
      <Column gap="sm" align="center" style={styles.explanation}>
        <Icon name="cameraOff" size={40} color={mediaColors.textSecondary} />
        <Text
          role="alert"
          variant="section"
          align="center"
          color={mediaColors.text}>
          {title}
        </Text>
        <Text align="center" color={mediaColors.textSecondary}>
          {t(`camera.unavailable.${reason}.message`)}
        </Text>
      </Column>
      {actions[reason].map((action, index) => (
        <Button
          key={action.label}
          {...action}
          variant={index === 0 ? 'primary' : 'secondary'}
          isCompact
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: {backgroundColor: mediaColors.surface},
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xxl,
  },
  explanation: {marginBottom: spacing.sm},
});
