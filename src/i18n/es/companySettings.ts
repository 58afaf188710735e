import type {companySettings as english} from '../en/companySettings';
import type {Translation} from '../types';

export const companySettings: Translation<typeof english> = {
  title: 'Ajustes de la empresa',
  moreSubtitle: 'Nombre, logo, zona horaria y avisos',
  saved: 'Ajustes guardados',
  sections: {
    reports: 'En sus reportes',
    region: 'Idioma y hora',
    visits: 'Visitas',
  },
  logo: {
    title: 'Logo',
    add: 'Agregar logo',
    change: 'Cambiar logo',
    remove: 'Quitar logo',
    saved: 'Logo guardado',
    removed: 'Se quitó el logo',
    denied: 'Ronda necesita acceso a sus fotos para elegir un logo.',
    unavailable: 'No se pudieron abrir sus fotos. Intente de nuevo.',
  },
  phone: 'Teléfono',
  timeZone: 'Zona horaria',
  timeZoneHint: 'Define qué día es “hoy” y las horas de los reportes.',
  timeZones: {
    'America/New_York': 'Este',
    'America/Chicago': 'Centro',
    'America/Denver': 'Montaña',
    'America/Phoenix': 'Arizona',
    'America/Los_Angeles': 'Pacífico',
    'America/Anchorage': 'Alaska',
    'Pacific/Honolulu': 'Hawái',
    'America/Puerto_Rico': 'Puerto Rico',
    'America/Halifax': 'Atlántico',
    'America/St_Johns': 'Terranova',
    'America/Regina': 'Saskatchewan',
    'America/Mexico_City': 'Ciudad de México',
  },
  followUpEmails: 'Avisar de fallas también a',
  followUpEmailsHint:
    'Un correo por línea. Los gerentes siempre los reciben. Si no hay gerentes ni correos aquí, llegan a los administradores.',
  tooManyEmails: 'Escriba hasta 50 correos.',
  crewSeesAllVisits: 'La cuadrilla ve todas las visitas',
  crewSeesAllVisitsHint: 'Si está apagado, cada quien ve solo las suyas.',
};
