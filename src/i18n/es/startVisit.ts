import type {startVisit as english} from '../en/startVisit';
import type {Translation} from '../types';

export const startVisit: Translation<typeof english> = {
  title: 'Empezar una visita',
  start: 'Empezar visita',
  startBlank: 'Empezar en blanco',
  changeTitle: 'Cliente y obra',
  chooseOrAdd: 'Elija o agregue',
  optional: 'Opcional',
  company: {
    question: '¿Para qué empresa es esta visita?',
    message: 'Solo esa empresa la verá. No se puede cambiar después.',
    noFieldRole: 'Aquí no registra visitas',
  },
  forms: {
    title: 'Elija un formulario',
    search: 'Buscar formularios',
    stepCount_one: '1 paso',
    stepCount_other: '{{count}} pasos',
    stepRange: '{{minCount}}–{{maxCount}} pasos',
    emptyTitle: 'Aún no hay formularios',
    askAdmin:
      'Pida a un administrador de la empresa que publique uno. Aparecerá aquí automáticamente.',
    allArchived:
      'Todos los formularios están archivados. Restaure uno o cree otro.',
    manage: 'Abrir formularios',
  },
  update: {
    title: 'Actualice la app',
    message:
      'Este formulario tiene preguntas que esta versión de Ronda no puede mostrar. Actualícela desde su tienda de apps. Sus visitas siguen seguras en este teléfono.',
  },
  customer: {
    search: 'Nombre del cliente',
    empty: 'Escriba un nombre para agregar el primer cliente.',
    required: 'Elija o agregue un cliente.',
  },
  site: {
    search: 'Nombre o dirección',
    empty:
      'Escriba un nombre o una dirección para agregar la primera obra de este cliente.',
    required: 'Elija o agregue una obra.',
  },
  suggestions: {
    recent: 'Clientes recientes',
    nearby: 'Cerca de usted',
    sites: 'Obras de este cliente',
  },
  lastVisit: {
    action: 'Empezar con mi última visita',
    copies: 'Se copia: {{answers}}',
    startsBlank: 'Los resultados, lecturas y fotos empiezan en blanco.',
  },
};
