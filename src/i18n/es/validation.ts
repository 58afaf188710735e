import type {validation as english} from '../en/validation';
import type {Translation} from '../types';

export const validation: Translation<typeof english> = {
  tooLong: 'Es demasiado largo. Acórtelo.',
  emailRequired: 'Escriba un correo electrónico.',
  emailInvalid: 'Escriba un correo como nombre@ejemplo.com.',
  nameRequired: 'Escriba un nombre.',
  passwordRequired: 'Escriba su contraseña.',
  codeIncomplete: 'Escriba los 6 dígitos.',
  joinCodeIncomplete: 'El código de empresa tiene 8 letras y números.',
};
