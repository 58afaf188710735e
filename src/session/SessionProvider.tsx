import {QueryClientProvider} from '@tanstack/react-query';
import {useEffect, useMemo, useState} from 'react';
import type {PropsWithChildren, ReactNode} from 'react';
import {Provider} from 'react-redux';
import {defer, switchMap} from 'rxjs';
import {createQueryClient} from '../api/createQueryClient';
import {useObservable} from '../hooks/useObservable';
import {useServices} from '../services';
import {connectStore, createSessionStore} from './connectStore';
import {useSessionManager} from './hooks';
import type {Session} from './Session';
import {SessionContext} from './SessionContext';

function SessionScope({
  session,
  children,
}: PropsWithChildren<{session: Session | null}>): ReactNode {
  const {connectivity} = useServices();
  const [store] = useState(() => createSessionStore(session, connectivity));
  const [queryClient] = useState(
    () => session?.queryClient ?? createQueryClient(),
  );
  useEffect(
    () => connectStore(store, session, connectivity),
    [store, session, connectivity],
  );

  return (
    <SessionContext value={session}>
      <Provider store={store}>
        <QueryClientProvider client={queryClient}>
          {children}
        </QueryClientProvider>
      </Provider>
    </SessionContext>
  );
}

/** Renders nothing until the stored session is open. Its children remount for each user. */
export function SessionProvider({children}: PropsWithChildren): ReactNode {
  const manager = useSessionManager();
  const sessions = useMemo(
    () => defer(manager.restoreSession).pipe(switchMap(() => manager.session)),
    [manager],
  );
  const session = useObservable(sessions);

  return session === undefined ? null : (
    <SessionScope key={session?.userId} session={session}>
      {children}
    </SessionScope>
  );
}
