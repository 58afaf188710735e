import axios from 'axios';
import {DownloadError} from '../../src/services';
import type {DownloadRequest, FileRef, Files} from '../../src/services';
import {getDeviceState} from './deviceState';
import {
  findObjectUrl,
  listBlobs,
  moveBlob,
  readBlob,
  removeBlobs,
  writeBlob,
} from './fileStore';

const FREE_SPACE_BYTES = 24 * 1024 ** 3;

/** An image with this URI fails to load, as one with a missing file does. */
const MISSING_FILE_URI = 'data:,';

async function computeSha256(file: FileRef): Promise<string> {
  const content = await (await readBlob(file)).arrayBuffer();
  const digest = new Uint8Array(await crypto.subtle.digest('SHA-256', content));
  return Array.from(digest, byte => byte.toString(16).padStart(2, '0')).join(
    '',
  );
}

async function fetchBlob({url, headers}: DownloadRequest): Promise<Blob> {
  try {
    const response = await axios.get<Blob>(url, {
      headers,
      responseType: 'blob',
      validateStatus: status => status === 200,
    });
    return response.data;
  } catch (error) {
    const response = axios.isAxiosError(error) ? error.response : undefined;
    throw new DownloadError(url, response?.status ?? null);
  }
}

export const filesStandIn: Files = {
  computeSha256,
  move: moveBlob,
  remove: removeBlobs,
  copy: async (source, destination) =>
    writeBlob(destination, await readBlob(source)),
  createUploadPart: async (file, {fileName, mimeType}) =>
    new File([await readBlob(file)], fileName, {type: mimeType}),
  download: async request =>
    writeBlob(request.destination, await fetchBlob(request)),
  exists: async file => findObjectUrl(file) !== undefined,
  getFreeSpace: async () =>
    getDeviceState().isStorageFull ? 0 : FREE_SPACE_BYTES,
  getSize: async file => (await readBlob(file)).size,
  getUri: file => findObjectUrl(file) ?? MISSING_FILE_URI,
  list: async directory => listBlobs(directory),
  async readHeader(file, byteCount) {
    const header = (await readBlob(file)).slice(0, byteCount);
    return new Uint8Array(await header.arrayBuffer());
  },
};
