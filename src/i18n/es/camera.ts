import type {camera as english} from '../en/camera';
import type {Translation} from '../types';

export const camera: Translation<typeof english> = {
  shutter: 'Tomar foto',
  hint: 'Toque para una foto. Mantenga para varias.',
  walkHint: 'Tome la foto y pase al siguiente. Descríbalo después.',
  nextItem: 'Siguiente',
  doneWithCount: 'Listo · {{photoCount}}',
  library: 'Elegir de la galería',
  systemCamera: 'Usar la cámara del teléfono',
  noteTitle: 'Fotos para su nota',
  zoom: 'Zoom',
  torch: 'Linterna',
  flash: {
    off: 'Flash apagado',
    auto: 'Flash automático',
    on: 'Flash encendido',
    autoMark: 'A',
  },
  unavailable: {
    denied: {
      title: 'Ronda necesita la cámara',
      message:
        'Permita el acceso a la cámara en los ajustes del teléfono y regrese. Su trabajo está guardado.',
    },
    missing: {
      title: 'No se encontró una cámara',
      message: 'Aún puede agregar fotos de la galería.',
    },
    busy: {
      title: 'La cámara está ocupada',
      message:
        'Puede que otra app la esté usando. Ciérrela y la cámara volverá sola.',
    },
    failed: {
      title: 'La cámara no arrancó',
      message:
        'Sus fotos están a salvo. Puede seguir con la app de cámara del teléfono.',
    },
  },
  problems: {
    storageFull:
      'El teléfono está lleno y no caben más fotos. Sus fotos y respuestas anteriores están a salvo.',
    notSaved: 'Esa foto no se guardó. Tómela otra vez.',
    limitReached:
      'Aquí no caben más fotos. Elimine algunas para agregar otras.',
    unreadable:
      'Se omitió un archivo porque no es una foto o pasa de 120 megapíxeles.',
    pickerDenied: 'Permita el acceso a sus fotos en los ajustes del teléfono.',
    pickerFailed: 'El teléfono no pudo obtener la foto. Intente de nuevo.',
  },
};
