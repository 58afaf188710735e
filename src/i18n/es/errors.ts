import type {errors as english} from '../en/errors';
import type {Translation} from '../types';

export const errors: Translation<typeof english> = {
  noConnection: 'Sin conexión. Revise su señal e intente de nuevo.',
  unexpected: 'Algo salió mal. Intente de nuevo.',
  storageFull:
    'El teléfono no tiene espacio. Libere espacio e intente de nuevo.',
  unauthenticated: 'Su sesión terminó. Inicie sesión de nuevo.',
  forbidden:
    'Su rol no permite hacer esto. Hable con un administrador de la empresa.',
  notFound: 'Esto ya no existe o usted ya no tiene acceso.',
  invalidRequest:
    'No se aceptó parte de la información. Revísela e intente de nuevo.',
  limitExceeded:
    'Es más de lo que Ronda acepta a la vez. Redúzcalo e intente de nuevo.',
  rateLimited: 'Demasiados intentos. Espere unos minutos e intente de nuevo.',
  serverError:
    'Ronda tiene problemas en este momento. Intente de nuevo en un rato.',
  invalidCredentials: 'El correo o la contraseña no son correctos.',
  emailTaken:
    'Este correo ya tiene una cuenta. Inicie sesión o cree una contraseña nueva.',
  passwordTooShort: 'Use al menos 8 caracteres.',
  passwordTooLong:
    'La contraseña es demasiado larga. Use hasta 72 caracteres, o menos si lleva acentos o emojis.',
  invalidCode:
    'El código no es correcto o ya venció. Revíselo o pida uno nuevo.',
  invalidJoinCode:
    'Ninguna empresa tiene ese código. Confírmelo con su oficina.',
  alreadyMember: 'Esta persona ya es miembro de la empresa.',
  lastAdmin:
    'La empresa necesita un administrador. Primero nombre a otra persona.',
  trialUsed: 'Ya usó su prueba gratis.',
  subscriptionRequired:
    'Su suscripción ya había vencido cuando empezó esta visita. Renuévela para enviarla.',
  accessEnded:
    'Su acceso a esta empresa terminó. Pida a un administrador que se lo devuelva.',
  missingDependency: 'Falta que se envíe un cambio anterior.',
  versionConflict:
    'Otro administrador publicó este formulario primero. Revise su borrador y publíquelo de nuevo.',
  invalidForm: 'El formulario tiene errores. Corríjalos y publique de nuevo.',
  checksumMismatch: 'El archivo se dañó en el envío. Intente de nuevo.',
  unsupportedFile: 'Ronda no puede leer este tipo de archivo.',
  unbalancedQuote:
    'En este archivo hay unas comillas que no se cierran. Ábralo en Excel, guárdelo otra vez e intente de nuevo.',
  fileTooLarge: 'El archivo es demasiado grande.',
};
