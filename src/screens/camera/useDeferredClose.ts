import {useNavigation, usePreventRemove} from '@react-navigation/native';
import type {NavigationAction} from '@react-navigation/native';
import {useEffect, useState} from 'react';

/** Holds Done and Back while `isBusy`, since closing the camera aborts its captures. */
export function useDeferredClose(isBusy: boolean): {isClosing: boolean} {
  const navigation = useNavigation();
  const [deferredAction, setDeferredAction] = useState<NavigationAction>();
  usePreventRemove(isBusy, ({data}) => setDeferredAction(data.action));

  useEffect(() => {
    if (deferredAction && !isBusy) {
      navigation.dispatch(deferredAction);
    }
  }, [deferredAction, isBusy, navigation]);

  return {isClosing: deferredAction !== undefined};
}
