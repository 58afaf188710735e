import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {colors, radii, spacing} from '../../theme';
import {Button} from './Button';
import {Column} from './Column';
import {Overlay, type OverlayProps} from './Overlay';
import {Text} from './Text';

interface Props extends OverlayProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  /** Does not close the dialog. */
  onConfirm: () => void;
  children?: ReactNode;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  isLoading,
  onConfirm,
  children,
  ...overlayProps
}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <Overlay {...overlayProps} label={title} position="center">
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        style={styles.dialog}
        contentContainerStyle={styles.content}>
        <Column gap="sm">
          <Text role="heading" variant="section">
            {title}
          </Text>
          <Text color={colors.textSecondary}>{message}</Text>
        </Column>
        {children}
        <Column gap="sm">
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            isLoading={isLoading}
            onPress={onConfirm}
          />
          <Button
            variant="secondary"
            label={cancelLabel ?? t('common.cancel')}
            onPress={overlayProps.onClose}
          />
        </Column>
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    flexGrow: 0,
    alignSelf: 'center',
    width: '88%',
    maxWidth: 380,
    marginBottom: spacing.xxxl,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  content: {padding: spacing.xxl, gap: spacing.xl},
});
