import {useTranslation} from 'react-i18next';
import type {MembershipSummary} from '../../types';

/** Returns a function that names a member's role, with the field role where an office member has it. */
export function useRoleLabel(): (
  member: Pick<MembershipSummary, 'role' | 'hasFieldRole'>,
) => string {
  const {t} = useTranslation();
  return ({role, hasFieldRole}) => {
    const roleLabel = t(`common.roles.${role}`);
    return hasFieldRole && role !== 'field'
      ? t('companies.roleWithField', {role: roleLabel})
      : roleLabel;
  };
}
