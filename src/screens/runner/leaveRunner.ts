import {StackActions, type StackActionType} from '@react-navigation/native';

interface RunnerNavigation {
  isFocused(): boolean;
  dispatch(action: StackActionType): void;
}

/**
 * Removes the runner from the stack. It does nothing once the runner has left,
 * where a second tap would remove the screen below.
 */
export function leaveRunner(
  navigation: RunnerNavigation,
  action: StackActionType = StackActions.pop(),
): void {
  if (navigation.isFocused()) {
    navigation.dispatch(action);
  }
}
