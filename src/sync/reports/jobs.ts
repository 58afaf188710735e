import {milliseconds} from 'date-fns/milliseconds';
import {type Api, formatAuthorization} from '../../api/createApi';
import type {LocalDatabase} from '../../database/LocalDatabase';
import type {Clock} from '../../database/writeContext';
import type {FileRef, Files} from '../../services';
import type {JobStatus} from '../../types';
import {getMediaDirectory} from '../media/mediaPaths';
import type {SyncEngine} from '../SyncEngine';

const POLL_INTERVAL_MS = 300;
const PROGRESS_TIMEOUT_MS = milliseconds({minutes: 3});

export interface JobContext {
  session: {
    userId: string;
    api: Api;
    clock: Clock;
    database: LocalDatabase;
    sync: SyncEngine;
  };
  files: Files;
  companyId: string;
  signal: AbortSignal;
  /** `progress` is from 0 to 1. */
  onProgress: (progress: number) => void;
}

export interface GeneratedFile {
  file: FileRef;
  /** The name that a recipient sees. */
  fileName: string;
}

/** Generated files are downloads, so freeing space or leaving a company removes them. */
export function getGeneratedFileRef(userId: string, name: string): FileRef {
  const {root, path} = getMediaDirectory(userId, 'downloads');
  return {root, path: `${path}/generated/${name}`};
}

/** Resolves with the file's name. Rejects if the job fails or stops making progress. */
export async function waitForJob(
  {session: {api, clock}, companyId, signal, onProgress}: JobContext,
  initialStatus: JobStatus,
): Promise<string> {
  let job = initialStatus;
  let lastProgressAt = clock.now();
  while (job.state === 'pending') {
    if (clock.now() - lastProgressAt > PROGRESS_TIMEOUT_MS) {
      throw new Error(`Job ${job.id} timed out at progress ${job.progress}`);
    }
    await new Promise<void>(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
    const {data} = await api.client.getJob(companyId, job.id, {signal});
    if (data.progress !== job.progress) {
      lastProgressAt = clock.now();
      onProgress(data.progress);
    }
    job = data;
  }
  if (job.fileName === null) {
    throw new Error(`Job ${job.id} ended in state ${job.state}`);
  }
  return job.fileName;
}

/** Waits for `job` and downloads its file. A job that nobody awaits any more is canceled. */
export async function downloadJobFile(
  context: JobContext,
  job: JobStatus,
  localName: string,
): Promise<GeneratedFile> {
  const {session, files, companyId} = context;
  const {api, userId} = session;
  const fileName = await waitForJob(context, job).catch((error: unknown) => {
    // If this request fails too, the job finishes and its file expires.
    api.client.cancelJob(companyId, job.id).catch(() => {});
    throw error;
  });
  const file = getGeneratedFileRef(userId, localName);
  await files.download({
    url: `${api.baseUrl}/companies/${companyId}/jobs/${job.id}/file`,
    headers: {Authorization: formatAuthorization(api.getToken())},
    destination: file,
  });
  return {file, fileName};
}
