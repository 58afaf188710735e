import {
  type ReactElement,
  type ReactNode,
  useCallback,
  useEffect,
  useLayoutEffect,
  useRef,
} from 'react';
import {Modal, Pressable, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import {useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors, spacing} from '../../theme';
import {ToastHost} from './ToastHost';

export interface OverlayProps {
  isVisible: boolean;
  /** The user asked to close it. */
  onClose: () => void;
  /** It has left the screen. iOS drops a modal that is presented before this. */
  onClosed?: () => void;
}

interface Props extends OverlayProps {
  label: string;
  position: 'bottom' | 'center';
  children: ReactNode;
}

/** A modal unmounts its content once dismissed, on both platforms; `onDismiss` is iOS only. */
function UnmountListener({onUnmount}: {onUnmount: () => void}): null {
  useEffect(() => onUnmount, [onUnmount]);
  return null;
}

/** The modal and backdrop under a sheet or dialog. */
export function Overlay({
  isVisible,
  onClose,
  onClosed,
  label,
  position,
  children,
}: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const pendingOnClosed = useRef<OverlayProps['onClosed']>(undefined);
  useLayoutEffect(() => {
    pendingOnClosed.current = isVisible ? undefined : onClosed;
  });
  const handleUnmount = useCallback(() => pendingOnClosed.current?.(), []);

  return (
    <Modal
      aria-label={label}
      visible={isVisible}
      onRequestClose={() => onClose()}
      animationType={isMotionReduced ? 'none' : 'fade'}
      supportedOrientations={['portrait', 'landscape']}
      transparent
      statusBarTranslucent
      navigationBarTranslucent>
      <GestureHandlerRootView style={styles.backdrop}>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          onAccessibilityEscape={onClose}
          style={[
            styles.content,
            styles[position],
            {paddingTop: insets.top + spacing.md},
          ]}>
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={() => onClose()}
            style={StyleSheet.absoluteFill}
          />
          {children}
        </KeyboardAvoidingView>
        {isVisible && <ToastHost />}
      </GestureHandlerRootView>
      <UnmountListener onUnmount={handleUnmount} />
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {flex: 1, overflow: 'hidden', backgroundColor: colors.backdrop},
  content: {flex: 1},
  bottom: {justifyContent: 'flex-end'},
  center: {justifyContent: 'center'},
});
