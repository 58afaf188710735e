import type {FileRef} from '../../src/services';
import {writeBlob} from './fileStore';

interface FileChooserOptions {
  accept: string;
  multiple?: boolean;
}

/** Opens the browser's file chooser. The result is empty when it is canceled. */
export function chooseFiles(options: FileChooserOptions): Promise<File[]> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    Object.assign(input, {type: 'file', ...options});
    input.addEventListener('change', () => resolve([...(input.files ?? [])]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

/** Copies `chosenFile` into the cache, as a phone's pickers do. */
export async function copyToCache(chosenFile: File): Promise<FileRef> {
  const file: FileRef = {root: 'cache', path: `picked/${crypto.randomUUID()}`};
  await writeBlob(file, new Blob([await chosenFile.arrayBuffer()]));
  return file;
}
