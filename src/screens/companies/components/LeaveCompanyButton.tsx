import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow, RowGroup, useDisclosure} from '../../../components/ui';
import type {MembershipSummary} from '../../../types';
import {EndMembershipDialog} from './EndMembershipDialog';

interface Props {
  membership: MembershipSummary;
}

export function LeaveCompanyButton({membership}: Props): ReactElement {
  const {t} = useTranslation();
  const dialog = useDisclosure();
  const company = membership.companyName;
  return (
    <>
      <RowGroup>
        <ListRow
          isDestructive
          icon="logOut"
          title={t('companies.leave.action', {company})}
          onPress={dialog.open}
        />
      </RowGroup>
      <EndMembershipDialog
        membershipId={membership.id}
        disclosure={dialog}
        title={t('companies.leave.title', {company})}
        message={t('companies.leave.message')}
        confirmLabel={t('companies.leave.confirm')}
      />
    </>
  );
}
