import {FileTooLargeError} from '../../src/services';
import type {DocumentPicker, FileRef} from '../../src/services';
import {chooseFiles} from './fileChooser';
import {writeBlob} from './fileStore';

const ACCEPTED_TYPES = {pdf: '.pdf', table: '.xlsx,.csv,.tsv,.txt,.md'};

export const documentPickerStandIn: DocumentPicker = {
  async pickDocument({kind, maxSizeBytes}) {
    const [chosenFile] = await chooseFiles({accept: ACCEPTED_TYPES[kind]});
    if (!chosenFile) {
      return null;
    }
    if (chosenFile.size > maxSizeBytes) {
      throw new FileTooLargeError(chosenFile.size, maxSizeBytes);
    }
    const file: FileRef = {
      root: 'cache',
      path: `picked/${crypto.randomUUID()}`,
    };
    await writeBlob(file, new Blob([await chosenFile.arrayBuffer()]));
    return {file, fileName: chosenFile.name, sizeBytes: chosenFile.size};
  },
};
