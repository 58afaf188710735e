import type {visits as english} from '../en/visits';
import type {Translation} from '../types';

export const visits: Translation<typeof english> = {
  title: 'Visita',
  unknownMember: 'Exintegrante',
  list: {
    emptyTitle: 'Aún no hay visitas',
    emptyForCrew: 'Cada visita que envíe se guarda aquí, con o sin señal.',
    emptyForOffice: 'Cada visita aparece aquí en cuanto la cuadrilla la envía.',
  },
  tabs: {
    label: 'Partes de la visita',
    answers: 'Respuestas',
    photos: 'Fotos',
    files: 'Archivos',
    history: 'Historial',
  },
  summary: {
    author: 'Hecha por',
    date: 'Fecha',
    passCount: 'Cumplen {{passCount}} de {{totalCount}}',
    started: 'Iniciada',
    submitted: 'Terminada',
    received: 'Recibida',
    notReceived: 'Aún no',
  },
  location: {
    map: 'Dónde se registró la visita',
    atSite: 'En la obra',
    distance: 'A {{distance}} de la obra',
  },
  flags: {
    incomplete: 'Faltan algunas respuestas obligatorias.',
    archivedForm: 'Esta visita llegó después de que se archivó su formulario.',
    accessEnded:
      'Esta visita llegó cuando quien la hizo ya no registraba visitas para la empresa.',
    clockSkew:
      'El reloj de un teléfono estaba mal, así que algunas horas pueden no ser exactas. El historial muestra la diferencia.',
    imported: 'Esta visita se trajo de registros anteriores.',
    dateOnly: 'Esos registros indican el día, pero no la hora.',
  },
  answers: {
    all: 'Todas las respuestas',
    notAnswered: 'Sin responder',
    nothingAnswered: 'No se anotó nada.',
    officeOnly: 'Solo para la oficina',
    edit: 'Editar {{title}}',
    expandAll: 'Abrir todo',
    collapseAll: 'Cerrar todo',
  },
  photos: {
    emptyTitle: 'No hay fotos',
    emptyMessage: 'Edite la visita para agregar fotos a cualquier respuesta.',
  },
  files: {
    emptyTitle: 'No hay archivos',
    onTheWay: 'En camino',
  },
  history: {
    revision: 'Revisión {{revision}}',
    submitted: 'Visita terminada',
    received: 'Recibida: {{time}}',
    added: 'Se agregó',
    removed: 'Se quitó',
    blank: 'Nada',
    values: {
      old: 'Antes',
      new: 'Después',
      lost: 'No se conservó',
      kept: 'Se conservó',
    },
    openFile: 'Abrir {{fileName}}',
    note: 'Nota en “{{question}}”',
    file: 'Archivo',
    markup_one: '1 marca',
    markup_other: '{{count}} marcas',
    voidReason: 'Motivo de la anulación',
    ownChangeLost: 'Su cambio no se conservó: {{winner}} cambió esto después.',
    changeLost:
      'El cambio de {{loser}} no se conservó: {{winner}} cambió esto después.',
    clockAhead: 'El reloj del teléfono estaba adelantado {{duration}}',
    clockBehind: 'El reloj del teléfono estaba atrasado {{duration}}',
  },
  conflict: {
    title: 'Uno de sus cambios no se conservó',
    message:
      'Una edición posterior de {{visit}} cambió lo mismo. Su versión sigue en el historial.',
    action: 'Ver las dos versiones',
  },
  unsavedEdit: {
    title: 'No ha terminado de editar',
    message:
      'La oficina no verá sus cambios en {{visit}} hasta que los guarde.',
    action: 'Terminar de editar',
  },
  actions: {
    openCustomer: 'Ver cliente',
    openFollowUps: 'Ver seguimientos',
  },
  void: {
    action: 'Anular visita',
    actionHint: 'Para una visita duplicada o registrada por error',
    title: '¿Anular esta visita?',
    message:
      'Sale de los conteos, de los seguimientos y de las exportaciones. Conserva su historial y usted puede restaurarla.',
    reason: 'Motivo',
    reasonPlaceholder: 'Por ejemplo: está duplicada',
    reasonRequired: 'Escriba por qué se anula esta visita.',
    voided: 'Visita anulada',
    notice: 'Esta visita fue anulada',
    restore: 'Restaurar visita',
    restored: 'Visita restaurada',
  },
};
