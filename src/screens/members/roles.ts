import {string} from 'yup';
import type {IconName} from '../../components/ui';
import type {Role, Tone} from '../../types';

/** In the order shown, from the least access to the most. */
export const ROLES: Role[] = ['field', 'viewer', 'manager', 'admin'];

export const ROLE_APPEARANCES: Record<Role, {icon: IconName; tone: Tone}> = {
  field: {icon: 'hardHat', tone: 'teal'},
  viewer: {icon: 'eye', tone: 'gray'},
  manager: {icon: 'chartColumn', tone: 'blue'},
  admin: {icon: 'shieldCheck', tone: 'violet'},
};

export const roleRule = string().oneOf(ROLES).required();

export function canHaveFieldRole(role: Role): boolean {
  return role === 'admin' || role === 'manager';
}
