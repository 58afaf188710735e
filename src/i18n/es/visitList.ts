import type {visitList as english} from '../en/visitList';
import type {Translation} from '../types';

export const visitList: Translation<typeof english> = {
  allPassed: 'Todo cumple',
  voided: 'Anulada',
};
