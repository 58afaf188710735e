import {AppState} from 'react-native';
import type {AppStateStatus} from 'react-native';
import BootSplash from 'react-native-bootsplash';
import {HapticFeedbackTypes, trigger} from 'react-native-haptic-feedback';
import {
  getLocales,
  getNumberFormatSettings,
  getTimeZone,
} from 'react-native-localize';
import type {AppSwitcher} from '../security';
import type {
  AppLifecycle,
  AppStatus,
  HapticEffect,
  Haptics,
  Locale,
  Scheduler,
  Splash,
} from '../system';
import {NativeAppSwitcher} from './specs/NativeAppSwitcher';

/** React Native provides this global, but its types omit it. */
declare function requestIdleCallback(callback: () => void): unknown;

const HAPTIC_TYPES: Record<HapticEffect, HapticFeedbackTypes> = {
  selection: HapticFeedbackTypes.selection,
  impact: HapticFeedbackTypes.impactMedium,
  success: HapticFeedbackTypes.notificationSuccess,
  warning: HapticFeedbackTypes.notificationWarning,
  error: HapticFeedbackTypes.notificationError,
};

function toAppStatus(state: AppStateStatus): AppStatus {
  return state === 'active' || state === 'background' ? state : 'inactive';
}

export const nativeAppLifecycle: AppLifecycle = {
  getStatus: () => toAppStatus(AppState.currentState),
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', state =>
      listener(toAppStatus(state)),
    );
    return () => subscription.remove();
  },
};

export const nativeAppSwitcher: AppSwitcher = {
  setContentHidden: isHidden => NativeAppSwitcher?.setContentHidden(isHidden),
};

export const nativeHaptics: Haptics = {
  play: effect => trigger(HAPTIC_TYPES[effect]),
};

export const nativeLocale: Locale = {
  getDecimalSeparator: () => getNumberFormatSettings().decimalSeparator,
  getLanguageCodes: () => getLocales().map(locale => locale.languageCode),
  getTimeZone,
};

/** Idle callbacks run on the runtime's own task queue, which Android does not pause. */
export const nativeScheduler: Scheduler = {
  waitForIdle: () =>
    new Promise(resolve => requestIdleCallback(() => resolve())),
};

export const nativeSplash: Splash = {
  hide: () => BootSplash.hide({fade: true}),
};
