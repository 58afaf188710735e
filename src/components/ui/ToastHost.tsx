import {type ReactElement, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {type ToastConfig} from 'react-native-toast-message';
import {colors, radii, shadows, sizes, spacing} from '../../theme';
import {useTopFooterHeight} from './footerHeights';
import {Icon} from './Icon';
import {Row} from './Row';
import {Text} from './Text';
import {type ToastOptions, transferVisibleToast} from './toast';
import {Touchable} from './Touchable';

/** Clears the tab bar, or a sheet's row of buttons. */
const MIN_BAR_HEIGHT = 78;
const TONE_ICONS = {
  success: 'circleCheck',
  error: 'circleAlert',
  info: 'info',
} as const;

/** The library's `bottomOffset` is fixed when a toast opens, and its `avoidKeyboard` is for iOS only. */
function useBottomMargin(): number {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState(({isVisible, height}) =>
    isVisible ? height : 0,
  );
  const barHeight = Math.max(useTopFooterHeight(), MIN_BAR_HEIGHT);
  return Math.max(insets.bottom, keyboardHeight) + barHeight + spacing.md;
}

function ToastMessage({
  message,
  tone = 'success',
  onUndo,
}: ToastOptions): ReactElement {
  const {t} = useTranslation();
  const marginBottom = useBottomMargin();
  return (
    <Row
      gap="none"
      style={[styles.toast, tone === 'error' && styles.error, {marginBottom}]}>
      <Row
        accessible
        role={tone === 'error' ? 'alert' : 'status'}
        style={[styles.message, onUndo && styles.messageBeforeUndo]}>
        <Icon name={TONE_ICONS[tone]} color={colors.textOnAccent} />
        <Text color={colors.textOnAccent}>{message}</Text>
      </Row>
      {onUndo && (
        <Touchable
          onPress={() => {
            Toast.hide();
            onUndo();
          }}
          style={styles.undo}>
          <Text variant="card" color={colors.accentBorder}>
            {t('common.undo')}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const TOAST_CONFIG: ToastConfig = {
  // A hidden toast renders nothing, so that a screen reader cannot reach its Undo.
  message: ({isVisible, props}) => isVisible && <ToastMessage {...props} />,
};

/** Shows toasts. The app has one, and so has each modal, which would cover the app's. */
export function ToastHost(): ReactElement {
  useEffect(() => transferVisibleToast, []);
  return (
    <Toast
      config={TOAST_CONFIG}
      type="message"
      position="bottom"
      avoidKeyboard={false}
      bottomOffset={0}
      swipeable={false}
    />
  );
}

const styles = StyleSheet.create({
  // Only Undo takes touches, so a toast never blocks the control under it.
  toast: {
    alignSelf: 'stretch',
    marginHorizontal: spacing.lg,
    borderRadius: radii.button,
    backgroundColor: colors.text,
    boxShadow: shadows.card,
    pointerEvents: 'box-none',
  },
  error: {backgroundColor: colors.danger},
  message: {flex: 1, padding: spacing.lg, pointerEvents: 'none'},
  messageBeforeUndo: {paddingRight: 0},
  undo: {
    minHeight: sizes.touch,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
  },
});
