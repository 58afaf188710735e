import {NavigationContext} from '@react-navigation/native';
import {useContext, useEffect} from 'react';
import {AccessibilityInfo, Platform} from 'react-native';

/** One press can mark every question of a step, and a screen reader would read them all. */
const MAX_BATCH_SIZE = 3;

const pendingMessages = new Set<string>();

function flushMessages(): void {
  const text = [...pendingMessages].slice(0, MAX_BATCH_SIZE).join('\n');
  pendingMessages.clear();
  if (Platform.OS === 'ios') {
    // Unless it is queued, the text competes with VoiceOver's reading of the pressed control.
    AccessibilityInfo.announceForAccessibilityWithOptions(text, {queue: true});
  } else {
    AccessibilityInfo.announceForAccessibility(text);
  }
}

/** Has the screen reader speak `message`. The messages of one render are spoken together. */
export function announceMessage(message: string): void {
  if (pendingMessages.size === 0) {
    void Promise.resolve().then(flushMessages);
  }
  pendingMessages.add(message);
}

/**
 * Announces `message` when it appears or changes on the focused screen.
 * It replaces `aria-live`, which React Native implements on Android only.
 */
export function useAnnouncement(message: string | undefined): void {
  const navigation = useContext(NavigationContext);
  useEffect(() => {
    if (message && (navigation?.isFocused() ?? true)) {
      announceMessage(message);
    }
  }, [message, navigation]);
}
