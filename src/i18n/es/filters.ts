import type {filters as english} from '../en/filters';
import type {Translation} from '../types';

export const filters: Translation<typeof english> = {
  title: 'Filtros',
  crew: 'Cuadrilla',
  anyCrew: 'Todos',
  formerMember: 'Ya no está en la empresa',
  form: 'Formulario',
  anyForm: 'Todos los formularios',
  anySite: 'Todas las obras',
};
