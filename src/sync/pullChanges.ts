import {followUpsTable} from '../database/followUps/table';
import {pullStatesTable} from '../database/pullStates/table';
import {storeChangePage} from '../database/pullStates/writes';
import {findSetting, saveSetting} from '../database/settings';
import {visitsTable} from '../database/visits/table';
import type {ChangePage} from '../types';
import type {SyncContext} from './syncContext';

/** Deletes the downloaded files and reports of the records that `page` removes. */
async function removeRevokedDownloads(
  {database, media}: SyncContext,
  page: ChangePage,
): Promise<void> {
  const ids = page.removals.map(removal => removal.id);
  const rows = [
    ...(await database.fetchRowsById(visitsTable, ids)).values(),
    ...(await database.fetchRowsById(followUpsTable, ids)).values(),
  ];
  if (rows.length > 0) {
    await media.removeDownloads(
      rows.flatMap(({id, record}) => [id, ...record.receivedMediaIds]),
    );
  }
}

/** Fetches and stores a company's next page. Resolves with whether more follow. */
export async function pullPage(
  context: SyncContext,
  companyId: string,
  signal: AbortSignal,
): Promise<boolean> {
  const {api, database, media} = context;
  const pullState = await database.findRow(pullStatesTable, companyId);
  const params = {cursor: pullState?.cursor ?? undefined};
  const {data: page} = await api.client.pullChanges(companyId, params, {
    signal,
  });
  // The files are deleted before the page is stored, so that an interrupted removal is repeated.
  if (page.isReset && pullState) {
    await media.removeAllDownloads();
  }
  await removeRevokedDownloads(context, page);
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
