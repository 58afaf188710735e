import type {members as english} from '../en/members';
import type {Translation} from '../types';

export const members: Translation<typeof english> = {
  title: 'Miembros',
  moreSubtitle: 'Invite, apruebe y asigne roles',
  you: 'Usted',
  sections: {
    requested: 'Piden unirse',
    invited: 'Invitados',
    active: 'En la empresa',
  },
  titles: {
    requested: 'Solicitud para unirse',
    invited: 'Invitación',
    active: 'Miembro',
  },
  goneTitle: 'Ya no está en la empresa',
  goneMessage: 'Para agregar a esta persona, envíele una invitación.',
  adminsOnly: 'Solo los administradores pueden abrir esto',
  role: 'Rol',
  roleDescriptions: {
    field: 'Registra visitas. Necesita suscripción, con prueba gratis.',
    viewer: 'Ve el panel y todas las visitas. Gratis.',
    manager: 'Atiende seguimientos, reportes y exportaciones. Gratis.',
    admin: 'También maneja formularios, miembros y ajustes. Gratis.',
  },
  fieldRole: 'También registra visitas',
  fieldRoleHint: 'Necesita suscripción, con prueba gratis.',
  lastAdmin:
    'Usted es el único administrador. Para cambiar de rol o salir, primero nombre a otro.',
  selfDemotion:
    'Dejará de ser administrador. Solo otro administrador puede deshacerlo.',
  requestHint:
    'Cualquiera con el código de su empresa puede pedir unirse, con cualquier nombre. Apruebe solo a quien espera.',
  approve: 'Aprobar',
  approved: '{{name}} ya es miembro',
  roleSaved: 'Rol guardado',
  resend: 'Reenviar invitación',
  removal: {
    requested: {
      action: 'Rechazar solicitud',
      confirm: 'Rechazar',
      done: 'Solicitud rechazada',
      title: '¿Rechazar la solicitud de {{name}}?',
      message: 'Le avisaremos por correo. Puede volver a pedirlo.',
    },
    invited: {
      action: 'Retirar invitación',
      confirm: 'Retirar',
      done: 'Invitación retirada',
      title: '¿Retirar la invitación a {{name}}?',
      message: 'Dejará de funcionar. Puede enviar otra más adelante.',
    },
    active: {
      action: 'Quitar de la empresa',
      confirm: 'Quitar',
      done: 'Se quitó a {{name}}',
      title: '¿Quitar a {{name}}?',
      message:
        'Pierde el acceso. Sus visitas se quedan en la empresa con su nombre, y las que siguen en su teléfono sí llegarán.',
    },
  },
  invite: {
    title: 'Invitar por correo',
    emailHint: 'Para aceptar, crea su cuenta o inicia sesión con este correo.',
    submit: 'Enviar invitación',
    sent: 'La invitación va en camino a {{email}}',
  },
  requestCount_one: '1 persona pide unirse',
  requestCount_other: '{{count}} personas piden unirse',
  noCrew: {
    title: '¿Quién registra las visitas?',
    message:
      'Agregue a su cuadrilla o regístrelas usted. Quien registra visitas empieza con una prueba gratis.',
    invite: 'Agregar a su cuadrilla',
    self: 'Yo registro las visitas',
    selfSaved: 'Empiece sus visitas en la pestaña Inicio',
  },
  sendsLater: 'Guardado. Se aplicará cuando tenga señal.',
  joinCode: {
    title: 'Código de la empresa',
    hint: 'Se escribe en Ronda para pedir unirse. Usted aprueba a cada persona.',
    share: 'Compartir',
    shareText:
      'Únase a {{company}} en Ronda: cree una cuenta, toque “Pedir unirse” y escriba el código {{code}}',
    replace: 'Cambiar',
    replaceTitle: '¿Cambiar el código de la empresa?',
    replaceMessage:
      'El código actual deja de funcionar de inmediato. No afecta a los miembros ni a las solicitudes pendientes.',
    replaceConfirm: 'Cambiar código',
  },
};
