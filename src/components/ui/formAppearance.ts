import {tones} from '../../theme';
import type {FormIcon, Tone} from '../../types';

export const FORM_ICONS: FormIcon[] = [
  'clipboardList',
  'badgeCheck',
  'listChecks',
  'hardHat',
  'notebookPen',
  'truck',
  'handshake',
  'ruler',
  'house',
  'wrench',
  'hammer',
  'paintRoller',
  'zap',
  'droplets',
  'package',
  'shieldCheck',
];

export const TONES = Object.keys(tones) as Tone[];
