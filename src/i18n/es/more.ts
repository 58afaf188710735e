import type {more as english} from '../en/more';
import type {Translation} from '../types';

export const more: Translation<typeof english> = {
  sections: {
    company: 'Empresa',
    account: 'Usted y este teléfono',
  },
  companies: 'Cambie, cree o únase',
  settings: 'Idioma, cuenta y cierre de sesión',
};
