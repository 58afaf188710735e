import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {OptionRow, RowGroup, SectionHeader} from '../../../components/ui';
import type {Role} from '../../../types';
import {ROLE_APPEARANCES, ROLES} from '../roles';

interface Props {
  value: Role;
  onChange: (role: Role) => void;
}

export function RolePicker({value, onChange}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      <SectionHeader title={t('members.role')} />
      <RowGroup role="radiogroup" aria-label={t('members.role')}>
        {ROLES.map(role => (
          <OptionRow
            key={role}
            {...ROLE_APPEARANCES[role]}
            title={t(`common.roles.${role}`)}
            subtitle={t(`members.roleDescriptions.${role}`)}
            isSelected={role === value}
            onPress={() => onChange(role)}
          />
        ))}
      </RowGroup>
    </>
  );
}
