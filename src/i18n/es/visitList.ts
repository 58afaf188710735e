import type {visitList as english} from '../en/visitList';
import type {Translation} from '../types';

export const visitList: Translation<typeof english> = {
  allPassed: 'Todo cumple',
  count_one: '1 visita',
  count_other: '{{count}} visitas',
  minCount: '{{minCount}} visitas o más',
  newVisits_one: '1 visita nueva',
  newVisits_other: '{{count}} visitas nuevas',
  voided: 'Anulada',
};
