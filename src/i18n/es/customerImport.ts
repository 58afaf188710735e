import type {customerImport as english} from '../en/customerImport';
import type {Translation} from '../types';

export const customerImport: Translation<typeof english> = {
  title: 'Importar clientes',
  introTitle: 'Desde Excel o CSV',
  introMessage:
    'Ponga el nombre de las columnas en la primera fila. Solo el cliente es obligatorio. Verá un resumen antes de agregar nada.',
  columns: {
    customer: 'Cliente',
    contact: 'Contacto',
    phone: 'Teléfono',
    email: 'Correo',
    site: 'Obra',
    address: 'Dirección',
  },
  sitesHint: 'Si un cliente tiene varias obras, use una fila para cada una.',
  chooseFile: 'Elegir un archivo',
  chooseAnother: 'Elegir otro archivo',
  newCustomers: 'Clientes nuevos',
  newSites: 'Obras nuevas',
  existingCustomers: 'Ya estaban',
  ignoredColumns: 'Estas columnas no se importarán: {{columns}}',
  errorsTitle: 'Primero corrija el archivo',
  warningsTitle: 'Se queda como está',
  moreIssues: 'Y {{remainingCount}} más',
  row: 'Fila {{rowNumber}}',
  issues: {
    missingHeader: 'Ninguna columna se llama “Cliente” o “Nombre”.',
    cellCount:
      'Sus celdas no coinciden con las columnas. Busque una coma de más o de menos.',
    missingValue: 'Falta el dato de “{{columnName}}”.',
    tooLong: 'El dato de “{{columnName}}” es muy largo.',
    invalidValue: 'No se puede leer el dato de “{{columnName}}”.',
    conflictingValue: '“{{columnName}}” ya tiene otro dato, que se conserva.',
  },
  errors: {
    fileTooLarge: 'El archivo es muy grande. Importe hasta 5 MB a la vez.',
    limitExceeded:
      'El archivo es muy largo. Importe hasta 10,000 filas a la vez.',
    unsupportedFile:
      'Ronda no puede leer este archivo. Guárdelo como .xlsx o .csv, sin contraseña.',
  },
  submit: 'Importar',
  done: 'Clientes importados',
};
