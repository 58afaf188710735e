import pLimit from 'p-limit';
import {formatAuthorization} from '../../api/createApi';
import type {FileRef} from '../../services';
import type {MediaContext} from './mediaContext';
import {getMediaFile} from './mediaPaths';
import type {MediaVariant} from './mediaPaths';

const THUMBNAIL_CONCURRENCY = 4;

/** Finds a file on the phone, or downloads it once and keeps it. */
export class FileLoader {
  private readonly limitThumbnails = pLimit(THUMBNAIL_CONCURRENCY);
  private readonly downloadsByPath = new Map<string, Promise<void>>();

  constructor(private readonly context: MediaContext) {}

  async findLocalFile(
    mediaId: string,
    variant: MediaVariant,
  ): Promise<FileRef | null> {
    const {userId, services} = this.context;
    for (const directory of ['originals', 'downloads'] as const) {
      const file = getMediaFile(userId, directory, mediaId, variant);
      if (await services.files.exists(file)) {
        return file;
      }
    }
    return null;
  }

  /** Aborting `signal` drops a thumbnail that is still queued. */
  async loadFile(
    mediaId: string,
    variant: MediaVariant,
    signal?: AbortSignal,
  ): Promise<FileRef> {
    const localFile = await this.findLocalFile(mediaId, variant);
    if (localFile) {
      return localFile;
    }
    const destination = getMediaFile(
      this.context.userId,
      'downloads',
      mediaId,
      variant,
    );
    if (variant === 'thumbnail') {
      await this.limitThumbnails(() => {
        if (signal?.aborted) {
          throw new Error(`The download of thumbnail ${mediaId} was aborted`);
        }
        return this.downloadOnce(`/media/${mediaId}/thumbnail`, destination);
      });
    } else {
      await this.downloadOnce(`/media/${mediaId}`, destination);
    }
    return destination;
  }

  private downloadOnce(urlPath: string, destination: FileRef): Promise<void> {
    const {api, services} = this.context;
    const download =
      this.downloadsByPath.get(urlPath) ??
      services.files
        .download({
          url: api.baseUrl + urlPath,
          headers: {Authorization: formatAuthorization(api.getToken())},
          destination,
        })
        .finally(() => this.downloadsByPath.delete(urlPath));
    this.downloadsByPath.set(urlPath, download);
    return download;
  }
}
