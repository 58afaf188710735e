import {createHash} from 'node:crypto';
import {getMediaFile} from '../sync/media/mediaPaths';
import {
  listColumns,
  listStoredVersions,
  loadStoredPhone,
} from '../testing/releases/storedPhone';
import {createTestSession} from '../testing/testSession';
import {formDraftsTable} from './formDrafts/table';
import {retryOperation} from './syncOps/writes';

describe.each(listStoredVersions())('a phone of release %s', version => {
  async function startUpgradedApp() {
    const phone = await loadStoredPhone(version);
    return {...phone, session: (await phone.manager.restoreSession())!};
  }

  it('is migrated to the columns and indexes of a new install', async () => {
    const phone = await startUpgradedApp();

    const upgradedColumns = listColumns(phone);
    const missingColumns = listColumns(await createTestSession()).filter(
      column => !upgradedColumns.includes(column),
    );

    expect(missingColumns).toEqual([]);
  });

  it('sends its pending operations unchanged and in order', async () => {
    const {session, services, server, work} = await startUpgradedApp();

    services.device.setOnline(true);
    await session.sync.runNow();

    expect(server.appliedOperations).toEqual(work.pendingOperations);
  });

  it('can retry its refused visit', async () => {
    const {session, services, server, work} = await startUpgradedApp();

    await retryOperation(session, work.refusedOperation.id);
    services.device.setOnline(true);
    await session.sync.runNow();

    expect(server.appliedOperations).toContainEqual(work.refusedOperation);
  });

  it('uploads its unsent files byte for byte', async () => {
    const {session, services, server, work} = await startUpgradedApp();

    services.device.setOnline(true);
    await session.sync.runWithUploads();

    const digests = server.listRequests('POST /media').map(async ({body}) => [
      body.get('mediaId'),
      createHash('sha256')
        .update(Buffer.from(await body.get('file').arrayBuffer()))
        .digest('hex'),
    ]);
    expect(Object.fromEntries(await Promise.all(digests))).toEqual(
      work.digests,
    );
  });

  it('reopens its draft with the same step, answers and photos', async () => {
    const {session, services, work} = await startUpgradedApp();

    const draft = await session.drafts.findDraft(work.draft.id);

    expect(draft).toMatchObject(work.draft);
    for (const {id, sha256} of draft!.content.photos) {
      const file = getMediaFile(session.userId, 'originals', id, 'photo');
      expect(await services.files.computeSha256(file)).toBe(sha256);
    }
  });

  it('keeps its unpublished form', async () => {
    const {session, work} = await startUpgradedApp();

    expect(
      await session.database.findRow(formDraftsTable, work.formDraft.id),
    ).toMatchObject(work.formDraft);
  });
});
