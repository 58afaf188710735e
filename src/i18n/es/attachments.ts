import type {attachments as english} from '../en/attachments';
import type {Translation} from '../types';

export const attachments: Translation<typeof english> = {
  attach: 'Adjuntar PDF',
  limits: 'Hasta {{maxCount}} PDF por visita, de {{maxMegabytes}} MB cada uno.',
  attached: 'Se adjuntó {{fileName}}',
  remove: 'Quitar {{fileName}}',
  removed: 'Se quitó {{fileName}}',
  refusals: {
    tooMany:
      'Una visita admite hasta {{maxCount}} PDF. Quite uno para adjuntar otro.',
    tooLarge:
      'Ese archivo pasa de {{maxMegabytes}} MB. Elija un PDF más pequeño.',
    notPdf: 'Ese archivo no es un PDF. Guárdelo como PDF e intente de nuevo.',
  },
};
