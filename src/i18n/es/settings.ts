import type {settings as english} from '../en/settings';
import type {Translation} from '../types';

export const settings: Translation<typeof english> = {
  title: 'Ajustes',
  language: 'Idioma',
  account: 'Cuenta',
  profile: 'Su cuenta',
  phone: 'Este teléfono',
  storage: 'Almacenamiento',
  version: 'Ronda {{version}}',
  name: {
    title: 'Cambiar nombre',
    saved: 'Nombre cambiado',
  },
  password: {
    title: 'Cambiar contraseña',
    subtitle: 'Cierra la sesión en otros teléfonos',
    current: 'Contraseña actual',
    saved: 'Contraseña cambiada',
  },
  signOut: {
    action: 'Cerrar sesión',
    title: '¿Cerrar sesión?',
    message: 'Necesitará señal para iniciar sesión de nuevo.',
    unsentVisits_one: 'Falta enviar 1 visita',
    unsentVisits_other: 'Falta enviar {{count}} visitas',
    unsentWork: 'Falta enviar algunos cambios o fotos',
    unsentMessage:
      'Lo que falta se queda en este teléfono, solo para usted, y se enviará cuando vuelva a iniciar sesión aquí.',
  },
  deleteAccount: {
    title: 'Eliminar cuenta',
    heading: 'Esto no se puede deshacer',
    message:
      'Se borran su correo y su contraseña, y sale de todas sus empresas. Se eliminan los borradores de este teléfono. Las visitas que envió se quedan en cada empresa, con su nombre.',
    unsentMessage: 'Primero envíe su trabajo para que no se pierda nada.',
    blocked: 'Primero envíe su trabajo',
    submit: 'Eliminar mi cuenta',
  },
};
