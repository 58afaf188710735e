import type {TurboModule} from 'react-native';
import {TurboModuleRegistry} from 'react-native';

// Codegen requires the interface's name, and reads the module's from the call below.
export interface Spec extends TurboModule {
  setContentHidden(isHidden: boolean): void;
}

/** Implemented by `AppSwitcherModule.kt`. It is null on iOS. */
export const NativeAppSwitcher = TurboModuleRegistry.get<Spec>('AppSwitcher');
