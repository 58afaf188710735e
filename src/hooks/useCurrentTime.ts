import {millisecondsInMinute} from 'date-fns/constants';
import {useEffect, useState} from 'react';
import {useServices} from '../services';

/** Returns epoch milliseconds, renewed each minute and when the app returns to the foreground. */
export function useCurrentTime(): number {
  const {appLifecycle} = useServices();
  const [currentTime, setCurrentTime] = useState(Date.now);

  useEffect(() => {
    const updateTime = (): void => setCurrentTime(Date.now());
    const interval = setInterval(updateTime, millisecondsInMinute);
    const unsubscribe = appLifecycle.subscribe(updateTime);
    return () => {
      clearInterval(interval);
      unsubscribe();
    };
  }, [appLifecycle]);

  return currentTime;
}
