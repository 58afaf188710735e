import {pullStatesTable} from '../database/pullStates/table';
import {storeChangePage} from '../database/pullStates/writes';
import {findSetting, saveSetting} from '../database/settings';
import type {SyncContext} from './syncContext';

/** Fetches and stores a company's next page. Resolves with whether more follow. */
export async function pullPage(
  {api, database}: SyncContext,
  companyId: string,
  signal: AbortSignal,
): Promise<boolean> {
  const pullState = await database.findRow(pullStatesTable, companyId);
  const params = {cursor: pullState?.cursor ?? undefined};
  const {data: page} = await api.client.pullChanges(companyId, params, {
    signal,
  });
  await storeChangePage(database, companyId, page);
  return page.hasMore;
}

export async function pullTemplates(
  {accountStore, api, database}: SyncContext,
  signal: AbortSignal,
): Promise<void> {
  const storedVersion = await findSetting(database, 'templatesVersion');
  if (storedVersion !== accountStore.account.value.templatesVersion) {
    const {data} = await api.client.listTemplates({signal});
    await saveSetting(database, 'templates', data.templates);
    await saveSetting(database, 'templatesVersion', data.version);
  }
}
