import {Subscription} from 'rxjs';
import {connectivityChanged} from '../redux/connectivity/slice';
import {currentCompanyChanged} from '../redux/currentCompany/slice';
import {accountChanged} from '../redux/session/slice';
import {createStore} from '../redux/store';
import type {AppStore} from '../redux/store';
import type {Connectivity} from '../services/system';
import type {Session} from './Session';

/** Each session has a store of its own, so no state passes from one user to the next. */
export function createSessionStore(
  session: Session | null,
  connectivity: Connectivity,
): AppStore {
  return createStore({
    connectivity: {isOnline: connectivity.isOnline()},
    currentCompany: {companyId: session?.currentCompanyId.value ?? null},
    session: {account: session?.account.value ?? null},
  });
}

/** Keeps `store` current until the returned function is called. */
export function connectStore(
  {dispatch}: AppStore,
  session: Session | null,
  connectivity: Connectivity,
): () => void {
  dispatch(connectivityChanged(connectivity.isOnline()));
  const subscription = new Subscription(
    connectivity.subscribe(isOnline => dispatch(connectivityChanged(isOnline))),
  );
  subscription.add(
    session?.account.subscribe(account => dispatch(accountChanged(account))),
  );
  subscription.add(
    session?.currentCompanyId.subscribe(id =>
      dispatch(currentCompanyChanged(id)),
    ),
  );
  return () => subscription.unsubscribe();
}
