import type {Services} from '../services/types';
import {getSessionManager} from './SessionManager';

/**
 * Sends the stored session's work when the system starts the app without its screens.
 * The session stays open, because the user can open the app in the same process.
 */
export async function runBackgroundSync(services: Services): Promise<void> {
  const session = await getSessionManager(services).restoreSession();
  await session?.sync.runWithUploads();
}
