import {useEffect, useId, useSyncExternalStore} from 'react';
import {createObservableValue} from '../../services/observableValue';

/** In mount order, so the last entry is the top screen's. */
const heightsByScreenId = new Map<string, number>();
const topFooterHeight = createObservableValue(0);

function publishTopFooterHeight(): void {
  topFooterHeight.set([...heightsByScreenId.values()].pop() ?? 0);
}

export function useReportFooterHeight(height: number): void {
  const screenId = useId();
  useEffect(() => {
    heightsByScreenId.set(screenId, height);
    publishTopFooterHeight();
  }, [screenId, height]);
  useEffect(
    () => () => {
      heightsByScreenId.delete(screenId);
      publishTopFooterHeight();
    },
    [screenId],
  );
}

/** Returns the height of the top screen's bottom bar above the safe area, or 0 without one. */
export function useTopFooterHeight(): number {
  return useSyncExternalStore(topFooterHeight.subscribe, topFooterHeight.get);
}
