import type {companies as english} from '../en/companies';
import type {Translation} from '../types';

export const companies: Translation<typeof english> = {
  title: 'Sus empresas',
  welcome: 'Hola, {{name}}',
  emptyMessage:
    'Las visitas pertenecen a una empresa. Cree la suya o únase a la empresa donde trabaja.',
  chooseMessage:
    'Elija la empresa con la que va a trabajar. Puede cambiar cuando quiera.',
  pendingMessage: 'Entrará en cuanto un administrador apruebe su solicitud.',
  noAccess: {
    title: 'No tiene acceso a {{company}}',
    message:
      'Las visitas que haya enviado se quedan en la empresa. Para entrar, hable con un administrador.',
  },
  addTitle: 'Agregar una empresa',
  current: 'Actual',
  roleWithField: '{{role}} y cuadrilla',
  switch: {
    title: 'Cambiar de empresa',
    label: '{{company}}, {{role}}. Cambiar de empresa',
    manage: 'Agregar o administrar empresas',
  },
  create: {
    title: 'Crear empresa',
    description: 'Es gratis. Usted la administra.',
    name: 'Nombre de la empresa',
    nameHint: 'Sus clientes lo verán en los reportes.',
    language: 'Idioma principal',
    languageHint: 'Para reportes e invitaciones. Cada persona elige el suyo.',
  },
  join: {
    title: 'Pedir unirse',
    description: 'Con el código de su oficina.',
    code: 'Código de la empresa',
    codeHint:
      '8 letras y números. Se lo puede dar un administrador de la empresa.',
    submit: 'Enviar solicitud',
    alreadyMember: 'Usted ya es miembro de esta empresa.',
  },
  request: {
    waiting: 'Esperando aprobación',
    cancel: 'Cancelar la solicitud a {{company}}',
  },
  invitation: {
    title: 'Invitaciones',
    count_one: '1 invitación',
    count_other: '{{count}} invitaciones',
    role: 'Le invitó como: {{role}}',
    accept: 'Aceptar',
    decline: 'Rechazar',
    declineTitle: '¿Rechazar la invitación?',
    declineMessage:
      'Para unirse a {{company}} después, necesitará otra invitación o su código.',
    hidden_one: 'Tiene una invitación',
    hidden_other: 'Tiene {{count}} invitaciones',
    hiddenMessage: 'Confirme su correo para ver quién le invitó.',
    verify: 'Confirmar correo',
    codeMessage:
      'Para confirmar que es usted, enviamos un código a {{email}}. Sirve por 15 minutos.',
    submit: 'Confirmar',
  },
  leave: {
    action: 'Salir de {{company}}',
    title: '¿Salir de {{company}}?',
    message:
      'Sus visitas se quedan en la empresa, con su nombre. Para volver, un administrador tendrá que aceptarle.',
    confirm: 'Salir de la empresa',
  },
};
