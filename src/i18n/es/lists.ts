import type {lists as english} from '../en/lists';
import type {Translation} from '../types';

export const lists: Translation<typeof english> = {
  showAll: 'Ver todo ({{total}})',
  showFewer: 'Ver menos',
  stalledTitle: 'Aún no está todo en este teléfono',
  stalledMessage:
    'Lo que falta se descargará automáticamente cuando Ronda pueda conectarse.',
  missingTitle: 'Esto no está en este teléfono',
  missingMessage: 'Aún no se ha descargado, o usted ya no tiene acceso.',
};
