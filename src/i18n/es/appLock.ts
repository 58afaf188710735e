import type {appLock as english} from '../en/appLock';
import type {Translation} from '../types';

export const appLock: Translation<typeof english> = {
  title: 'Bloqueo de la app',
  descriptions: {
    face: 'Pide su rostro al abrir Ronda y tras un minuto fuera.',
    fingerprint: 'Pide su huella al abrir Ronda y tras un minuto fuera.',
    iris: 'Escanea sus ojos al abrir Ronda y tras un minuto fuera.',
  },
  notEnrolled:
    'Primero active el rostro o la huella en los ajustes del teléfono, y deje que Ronda los use.',
  confirmPrompt: 'Confirme que es usted',
  unlockPrompt: 'Desbloquear Ronda',
  lockedTitle: 'Ronda está bloqueada',
  lockedMessage: 'Su trabajo sigue donde lo dejó.',
  unlock: 'Desbloquear',
  failed:
    'El teléfono no pudo confirmar que es usted. Intente de nuevo o use el código del teléfono.',
  usePassword: 'Cerrar sesión y usar mi contraseña',
};
