import type {dashboard as english} from '../en/dashboard';
import type {Translation} from '../types';

export const dashboard: Translation<typeof english> = {
  visits: 'Visitas',
  badResults: 'Malos resultados',
  badResultsShort: 'Fallas',
  openFollowUps: 'Abiertos en seguimiento',
  openShort: 'Abiertos',
  week: 'Visitas de los últimos 7 días',
  live: 'En vivo',
  connecting: 'Conectando',
  paused: 'En pausa',
  updated: 'Hasta: {{time}}',
  export: 'Exportar',
  mostFailed: 'Lo que más falla',
  failureCount_one: '1 vez',
  failureCount_other: '{{count}} veces',
  noBadResults: 'Sin malos resultados',
  noVisits: 'Todavía no hay visitas',
  emptyMessage: 'Cada visita aparece aquí en cuanto la cuadrilla la envía.',
};
