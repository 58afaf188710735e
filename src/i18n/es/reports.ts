import type {reports as english} from '../en/reports';
import type {Translation} from '../types';

export const reports: Translation<typeof english> = {
  sharePdf: 'Compartir PDF',
  sendToCustomer: 'Enviar reporte al cliente',
  preview: 'Vista previa',
  language: 'Idioma del reporte',
  includeNotes: 'Incluir notas',
  officeOnlyHint: 'Lo que es solo para la oficina nunca se incluye.',
  making: 'Creando el PDF…',
  needsSignal:
    'Se necesita señal para crear este PDF. Intente de nuevo cuando tenga.',
  unsent:
    'Los últimos cambios aún no llegan a la oficina y no saldrían en el PDF. Revise su señal y el estado de envío.',
  copy: 'Sin señal, así que compartirá la copia guardada en este teléfono ({{time}}).',
  outdatedCopy:
    'Sin señal. A la copia guardada en este teléfono ({{time}}) le faltan los últimos cambios o fotos.',
  missingPhotos_one: 'Falta 1 foto por llegar',
  missingPhotos_other: 'Faltan {{count}} fotos por llegar',
  missingPhotosHint:
    'Si comparte ahora, el PDF marca cada foto que falta con un recuadro vacío.',
  followUpCount_one: '1 seguimiento',
  followUpCount_other: '{{count}} seguimientos',
  omitted_one:
    '1 seguimiento no se incluye porque su respuesta es solo para la oficina o ya no está en la visita.',
  omitted_other:
    '{{count}} seguimientos no se incluyen porque sus respuestas son solo para la oficina o ya no están en la visita.',
  tooMany: 'En un PDF caben hasta {{limit}} seguimientos. Seleccione menos.',
  send: {
    recipient: 'Correo del cliente',
    message: 'Mensaje',
    messagePlaceholder: 'Opcional',
    replyHint: 'Las respuestas llegan a {{email}}.',
    waitForPhotos: 'Esperar las fotos',
    previewNeedsSignal:
      'La vista previa necesita señal. Aun así puede enviar: el reporte sale cuando vuelva la señal.',
    action: 'Enviar reporte',
    sending: 'El reporte va en camino',
    waiting: 'El reporte sale cuando lleguen sus fotos',
    queued: 'El reporte sale cuando tenga señal',
  },
  deliveries: {
    title: 'Reportes al cliente',
    revision: 'Revisión {{revision}}',
    waitingForPhotos: 'Esperando fotos',
    refused: 'El correo fue rechazado: {{reason}}',
    failed: 'No se pudo enviar el reporte.',
    notReceived:
      'El reporte no llegó a {{email}}. Vea los detalles en Historial.',
    sendAgain: 'Enviarlo de nuevo',
  },
  export: {
    title: 'Exportar a Excel',
    visitCount_one: '1 visita por exportar',
    visitCount_other: '{{total}} visitas por exportar',
    contents:
      'Con todas las respuestas y seguimientos, incluso lo que es solo para la oficina.',
    destination: 'A dónde va',
    download: {
      title: 'Compartir el archivo',
      hint: 'Ábralo en Excel, guárdelo o envíelo',
      action: 'Exportar y compartir',
      progress: 'Creando el archivo…',
    },
    mail: {
      title: 'Enviarlo a mi correo',
      action: 'Exportar y enviar',
      progress: 'Creando el archivo. Puede cerrar; le llegará por correo.',
    },
    mailed: 'La exportación va en camino a {{email}}',
    needsSignal:
      'Se necesita señal para exportar. Intente de nuevo cuando tenga.',
  },
  viewer: {
    page: 'Página {{pageNumber}} de {{pageCount}}',
    passwordTitle: 'Este PDF necesita contraseña',
    passwordMessage: 'Pídasela a quien hizo el archivo.',
    password: 'Contraseña del PDF',
    wrongPassword: 'Esa contraseña no abre este archivo.',
    open: 'Abrir',
    unreadableTitle: 'No se puede mostrar este PDF',
    unreadableMessage:
      'El archivo puede estar dañado. Compártalo para probarlo en otra aplicación.',
    notReceivedTitle: 'Este archivo aún no llega',
    notReceivedMessage:
      'Sigue en el teléfono que lo adjuntó y se envía cuando ese teléfono tenga señal.',
  },
};
