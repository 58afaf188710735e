import type {search as english} from '../en/search';
import type {Translation} from '../types';

export const search: Translation<typeof english> = {
  title: 'Buscar visitas',
  filters: 'Filtros',
  recent: 'Búsquedas recientes',
  emptyTitle: 'Encuentre una visita',
  emptyMessage:
    'Escriba un cliente, obra u orden de trabajo. También funciona sin señal.',
};
