import type {customers as english} from '../en/customers';
import type {Translation} from '../types';

export const customers: Translation<typeof english> = {
  add: 'Agregar cliente',
  addFirst: 'Agregar el primero',
  edit: 'Editar cliente',
  search: 'Buscar clientes',
  emptyTitle: 'Aún no hay clientes',
  emptyMessage:
    'Agréguelos aquí, o deje que la cuadrilla los agregue al empezar sus visitas.',
  picker: {
    add: 'Agregar “{{name}}”',
    nearMatches: 'Ya hay nombres parecidos. ¿Es alguno de estos?',
  },
  fields: {
    name: 'Nombre del cliente',
    contactName: 'Persona de contacto',
    phone: 'Teléfono',
    email: 'Correo electrónico',
    siteName: 'Nombre de la obra',
    siteNameExample: 'Lote, edificio o proyecto',
    address: 'Dirección',
  },
  contact: {
    call: 'Llamar',
    mail: 'Enviar correo',
    noApp: 'Este teléfono no tiene una app para eso.',
  },
  nextStep: {
    title: 'Próximo paso',
    overdue: 'Venció el {{date}}',
    closedBy: 'Sigue pendiente hasta que se registre de nuevo “{{title}}”.',
  },
  sites: {
    title: 'Obras',
    add: 'Agregar obra',
    edit: 'Editar obra',
  },
  location: {
    title: 'Ubicación',
    none: 'Sin ubicación',
    hint: 'Con ella, Ronda sugiere esta obra a las cuadrillas cercanas.',
    useCurrent: 'Estoy aquí: usar mi ubicación',
    remove: 'Quitar ubicación',
    unavailable:
      'No hay ubicación precisa. Permita que Ronda la use, o intente de nuevo al aire libre.',
  },
  visits: {
    all: 'Visitas',
    own: 'Sus visitas',
    emptyTitle: 'Aún no hay visitas',
    emptyMessage:
      'Las visitas a este cliente aparecen aquí, empezando por la más reciente.',
  },
  merge: {
    description: 'Para un cliente que se agregó dos veces',
    chooseHint: 'Ahí se unirá “{{source}}”.',
    confirmTitle: '¿Unir “{{source}}” con “{{target}}”?',
    confirm: 'Unir',
    done: 'Se unió con “{{target}}”',
    customer: {
      action: 'Unir con otro cliente',
      choose: '¿Qué cliente se queda?',
      empty: 'No hay otro cliente.',
      confirmMessage:
        'Sus obras y visitas pasan a “{{target}}”. Su nombre no se conserva y sus datos de contacto solo completan los que falten. No se puede deshacer.',
    },
    site: {
      action: 'Unir con otra obra',
      choose: '¿Qué obra se queda?',
      empty: 'Este cliente no tiene otra obra.',
      confirmMessage:
        'Sus visitas pasan a “{{target}}”. Su nombre no se conserva, y su dirección y ubicación solo se usan si faltan. No se puede deshacer.',
    },
  },
};
