import type {Api} from '../api/createApi';
import type {LocalDatabase} from '../database/LocalDatabase';
import type {Clock} from '../database/writeContext';
import type {AccountStore} from './AccountStore';
import type {MediaManager} from './media/mediaManager';

/** Everything that a sync reads and writes. */
export interface SyncContext {
  accountStore: AccountStore;
  api: Api;
  clock: Clock;
  database: LocalDatabase;
  deviceId: string;
  media: MediaManager;
}
