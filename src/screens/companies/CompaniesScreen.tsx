import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen, ScreenHeader, ScreenScrollView} from '../../components/ui';
import {useCurrentMembership} from '../../session/hooks';
import {CompanyPicker} from './components/CompanyPicker';
import {LeaveCompanyButton} from './components/LeaveCompanyButton';

export function CompaniesScreen(): ReactElement {
  const {t} = useTranslation();
  const membership = useCurrentMembership();
  return (
    <Screen header={<ScreenHeader title={t('companies.title')} />}>
      <ScreenScrollView>
        <CompanyPicker />
        {membership && <LeaveCompanyButton membership={membership} />}
      </ScreenScrollView>
    </Screen>
  );
}
