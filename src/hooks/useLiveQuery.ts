import {NavigationContext} from '@react-navigation/native';
import {replaceEqualDeep} from '@tanstack/react-query';
import {use, useMemo, useState} from 'react';
import type {Observable} from 'rxjs';
import type {LocalDatabase} from '../database/LocalDatabase';
import {useSession} from '../session/hooks';
import {pauseWhileHidden} from './pauseWhileHidden';
import {useObservable} from './useObservable';
import {useRetainedValue} from './useRetainedValue';

type LiveQuery<Args extends unknown[], Result> = (
  database: LocalDatabase,
  ...args: Args
) => Observable<Result>;

/** Returns the same array for as long as `args` is deeply equal to it. */
function useStableArgs<Args extends unknown[]>(args: Args): Args {
  const [previousArgs, setPreviousArgs] = useState(args);
  const stableArgs = replaceEqualDeep(previousArgs, args);
  if (stableArgs !== previousArgs) {
    setPreviousArgs(stableArgs);
  }
  return stableArgs;
}

/**
 * Returns the current result of a module-level query, or undefined while it loads.
 * `args` must be plain JSON values; they are compared by value. A hidden screen
 * keeps its last result until it is focused again.
 */
export function useLiveQuery<Args extends unknown[], Result>(
  observeQuery: LiveQuery<Args, Result>,
  ...args: Args
): Result | undefined {
  const {database} = useSession();
  const navigation = use(NavigationContext);
  const stableArgs = useStableArgs(args);
  return useObservable(
    useMemo(() => {
      const results = observeQuery(database, ...stableArgs);
      return navigation
        ? pauseWhileHidden(results, database.observeCommits(), navigation)
        : results;
    }, [observeQuery, database, navigation, stableArgs]),
  );
}

/** Like `useLiveQuery`, but keeps the previous result while new `args` load. */
export function useRetainedLiveQuery<Args extends unknown[], Result>(
  observeQuery: LiveQuery<Args, Result>,
  ...args: Args
): Result | undefined {
  return useRetainedValue(useLiveQuery(observeQuery, ...args));
}
