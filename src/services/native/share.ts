import ShareSheet from 'react-native-share';
import type {Share} from '../documents';
import type {FileRef} from '../files';
import {nativeFiles} from './files';

/** Android's file provider exposes only the cache directory. */
const SHARE_DIRECTORY: FileRef = {root: 'cache', path: 'shared'};

/** Keeps a name under the limit of 255 bytes even at four bytes per character. */
const MAX_STEM_LENGTH = 60;

function sanitizeFileName(fileName: string): string {
  const safeName = fileName
    .replace(/[\s/\\:*?"<>|]+/g, ' ')
    .replace(/^[. ]+/, '');
  const extension = /\.\w{1,8}$/.exec(safeName)?.[0] ?? '';
  const stem = safeName.slice(0, safeName.length - extension.length);
  return [...stem].slice(0, MAX_STEM_LENGTH).join('').trim() + extension;
}

export const nativeShare: Share = {
  async shareFile({file, fileName, mimeType, subject}) {
    // The recipient sees the name on disk. The copy stays until the next share,
    // because the receiving app may read it after the sheet has closed.
    const namedCopy = {
      ...SHARE_DIRECTORY,
      path: `${SHARE_DIRECTORY.path}/${sanitizeFileName(fileName)}`,
    };
    await nativeFiles.remove(SHARE_DIRECTORY);
    await nativeFiles.copy(file, namedCopy);
    await ShareSheet.open({
      url: nativeFiles.getUri(namedCopy),
      type: mimeType,
      subject,
      failOnCancel: false,
    });
  },
  async shareText(text) {
    await ShareSheet.open({message: text, failOnCancel: false});
  },
};
