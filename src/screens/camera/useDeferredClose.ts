import {useNavigation} from '@react-navigation/native';
import type {NavigationAction} from '@react-navigation/native';
import {useEffect, useState} from 'react';

/** Holds Done and Back while `isBusy`, since closing the camera aborts its captures. */
export function useDeferredClose(isBusy: boolean): {isClosing: boolean} {
  const navigation = useNavigation();
  const [deferredAction, setDeferredAction] = useState<NavigationAction>();

  useEffect(() => {
    if (isBusy) {
      // `usePreventRemove` would render the whole stack again at each shot.
      return navigation.addListener('beforeRemove', event => {
        event.preventDefault();
        setDeferredAction(event.data.action);
      });
    }
    if (deferredAction) {
      navigation.dispatch(deferredAction);
    }
  }, [deferredAction, isBusy, navigation]);

  return {isClosing: deferredAction !== undefined};
}
