import type {home as english} from '../en/home';
import type {Translation} from '../types';

export const home: Translation<typeof english> = {
  greeting: {
    morning: 'Buenos días, {{name}}',
    afternoon: 'Buenas tardes, {{name}}',
    evening: 'Buenas noches, {{name}}',
  },
  drafts: {
    inProgress: 'En curso',
    others: 'También en curso',
    saved: 'Guardada: {{time}}',
    discard: 'Descartar {{name}}',
  },
  needsAttention_one: '1 envío necesita su atención',
  needsAttention_other: '{{count}} envíos necesitan su atención',
  notSent: 'No se envió. Vea por qué.',
  assignedFollowUps_one: '1 seguimiento a su cargo',
  assignedFollowUps_other: '{{count}} seguimientos a su cargo',
  nextSteps: 'Próximos pasos por hacer',
  forms: {
    all: 'Ver los {{total}}',
    start: 'Empezar {{title}}',
  },
};
