import type {syncStatus as english} from '../en/syncStatus';
import type {Translation} from '../types';

export const syncStatus: Translation<typeof english> = {
  title: 'Estado de envío',
  lastSynced: 'Último contacto: {{time}}',
  needsAttention: 'Necesita su atención',
  onTheWay: 'En camino',
  recentlySent: 'Enviado hace poco',
  showMore: 'Mostrar {{remainingCount}} más',
  sendNow: 'Enviar ahora',
  waiting: 'Por enviar',
  checkNow: 'Buscar novedades',
  waitingForSignal: 'Esperando señal',
  signInToSend: 'Inicie sesión para enviar',
  offlineMessage:
    'Siga trabajando. Todo se enviará automáticamente cuando vuelva la señal.',
  retryMessage:
    'Ronda no pudo terminar el envío y seguirá intentando por su cuenta.',
  nextRetry: 'Próximo intento: {{time}}',
  staysSafe: 'Sigue guardado en este teléfono.',
  unnamedRecord: 'Su trabajo',
  answersSent: 'Respuestas enviadas',
  photoProgress_one: '{{sentCount}} de 1 foto',
  photoProgress_other: '{{sentCount}} de {{count}} fotos',
  filesLeft_one: 'Falta 1 archivo',
  filesLeft_other: 'Faltan {{count}} archivos',
  sizeLeft: 'Faltan {{size}}',
  summary: {
    allSent: 'Todo está enviado',
    allSentMessage: 'La oficina tiene todo el trabajo que usted envió.',
    safe: 'Todo guardado en este teléfono',
    sendingVisits_one: 'Enviando 1 visita',
    sendingVisits_other: 'Enviando {{count}} visitas',
    sendingChanges_one: 'Enviando 1 cambio',
    sendingChanges_other: 'Enviando {{count}} cambios',
    waitingVisits_one: '1 visita por enviar',
    waitingVisits_other: '{{count}} visitas por enviar',
    waitingChanges_one: '1 cambio por enviar',
    waitingChanges_other: '{{count}} cambios por enviar',
    failed_one: '1 registro sin enviar',
    failed_other: '{{count}} registros sin enviar',
  },
  remedies: {
    correct: 'Corregir',
    openDraft: 'Abrir borrador',
    renew: 'Renovar',
  },
  discard: {
    action: 'Descartar este cambio',
    title: '¿Descartar este cambio?',
    message: 'La oficina no lo recibió y se quitará de este teléfono.',
  },
  operations: {
    visit: {
      submit: 'Visita',
      edit: 'Corrección de visita',
    },
    customer: {
      create: 'Cliente nuevo',
      edit: 'Datos del cliente',
      merge: 'Clientes combinados',
    },
    site: {
      create: 'Obra nueva',
      edit: 'Datos de la obra',
      merge: 'Obras combinadas',
    },
    form: {
      publish: 'Nueva versión del formulario',
      archive: 'Formulario archivado o restaurado',
    },
    followUp: {
      edit: 'Cambio de seguimiento',
      addNote: 'Nota de seguimiento',
    },
    report: {
      send: 'Reporte para el cliente',
    },
    company: {
      edit: 'Ajustes de la empresa',
    },
    member: {
      invite: 'Invitación',
      approve: 'Solicitud aprobada',
      setRole: 'Cambio de rol',
      remove: 'Acceso retirado',
    },
  },
};
