import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {observeCompany} from '../../database/companies/queries';
import {useLiveQuery} from '../../hooks/useLiveQuery';
import {useCurrentCompanyId, usePermission} from '../../session/hooks';
import type {CompanyRecord, Permission} from '../../types';
import {DownloadPending} from '../sync/DownloadPending';
import {useDownloadState} from '../sync/useDownloadState';
import {EmptyState, Screen, ScreenHeader, ScreenScrollView} from '../ui';

interface Props {
  title: string;
  permission: Permission;
  children: (company: CompanyRecord) => ReactElement;
}

/** Renders an admin's screen once the company is pulled, and only while the user has `permission`. */
export function AdminScreenGuard({
  title,
  permission,
  children: renderScreen,
}: Props): ReactElement {
  const {t} = useTranslation();
  const companyId = useCurrentCompanyId();
  const isPermitted = usePermission(permission);
  const company = useLiveQuery(observeCompany, companyId);
  const downloadState = useDownloadState(companyId, 'forms');

  if (isPermitted && company) {
    return renderScreen(company.record);
  }
  return (
    <Screen header={<ScreenHeader title={title} />}>
      <ScreenScrollView>
        {isPermitted ? (
          <DownloadPending state={downloadState} />
        ) : (
          <EmptyState
            icon="lock"
            tone="gray"
            title={t('members.adminsOnly')}
            message={t('errors.forbidden')}
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
