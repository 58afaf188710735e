import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useEffect, useRef} from 'react';
import {useSyncStatus} from '../../session/hooks';

/** Offers sign-in once per expiry, when its screen has focus, so that it never interrupts a visit. */
export function SessionExpiredPrompt(): null {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const {isSessionExpired} = useSyncStatus();
  const hasPrompted = useRef(false);

  useEffect(() => {
    if (!isSessionExpired) {
      hasPrompted.current = false;
    } else if (isFocused && !hasPrompted.current) {
      hasPrompted.current = true;
      navigation.navigate('SessionExpired');
    }
  }, [isFocused, isSessionExpired, navigation]);

  return null;
}
