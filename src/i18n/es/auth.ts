import type {auth as english} from '../en/auth';
import type {Translation} from '../types';

export const auth: Translation<typeof english> = {
  tagline: 'Registre cada visita, con o sin señal.',
  email: 'Correo electrónico',
  password: 'Contraseña',
  newPassword: 'Contraseña nueva',
  passwordHint: 'Al menos 8 caracteres.',
  name: 'Su nombre',
  nameHint: 'Aparece en las visitas que registre.',
  signIn: 'Iniciar sesión',
  forgotPassword: '¿Olvidó su contraseña o es su primera vez?',
  signUp: {
    title: 'Crear una cuenta',
    subtitle: 'Una para todas sus empresas',
    submit: 'Crear cuenta',
  },
  reset: {
    title: 'Crear una contraseña',
    emailTitle: 'Le enviaremos un código',
    emailMessage:
      'Si su empresa pasó sus registros a Ronda, use el correo que tiene en esa empresa. Ahí estarán sus visitas anteriores.',
    sendCode: 'Enviar código',
    codeMessage:
      'Si {{email}} tiene una cuenta, le enviamos un código. Sirve por 15 minutos.',
    noAccount: '¿No llega? Cree una cuenta',
    submit: 'Guardar e iniciar sesión',
  },
  code: {
    title: 'Revise su correo',
    label: 'Código de 6 dígitos',
    resend: 'Enviar otro código',
    resendIn: 'Enviar otro código en {{seconds}} s',
    resent: 'Código nuevo enviado',
  },
  expired: {
    title: 'Iniciar sesión de nuevo',
    heading: 'Su sesión terminó',
    message:
      'Su trabajo está guardado en este teléfono. Se enviará en cuanto inicie sesión.',
    later: 'Ahora no',
    forgotPassword: '¿Olvidó su contraseña?',
  },
  wrongPassword: 'Esa no es su contraseña.',
};
