import type {PropsWithChildren, ReactElement} from 'react';
import {BackHandler, Modal, Platform} from 'react-native';
import {FullWindowOverlay} from 'react-native-screens';

/**
 * Covers the whole app while it is mounted, open sheets and dialogs included.
 * iOS drops a modal that is presented beside another, so there it is a view of
 * the window itself. Android stacks each new modal above the earlier ones.
 */
export function WindowOverlay({children}: PropsWithChildren): ReactElement {
  return Platform.OS === 'ios' ? (
    <FullWindowOverlay>{children}</FullWindowOverlay>
  ) : (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={() => BackHandler.exitApp()}>
      {children}
    </Modal>
  );
}
