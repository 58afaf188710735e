import {FileTooLargeError} from '../../src/services';
import type {DocumentPicker} from '../../src/services';
import {chooseFiles, copyToCache} from './fileChooser';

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
    const file = await copyToCache(chosenFile);
    return {file, fileName: chosenFile.name, sizeBytes: chosenFile.size};
  },
};
