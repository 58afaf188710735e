import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {SessionExpiredBanner} from '../../components/account/SessionExpiredBanner';
import {CompanyHeader} from '../../components/company/CompanyHeader';
import {Screen, ScreenScrollView, Text} from '../../components/ui';
import {DraftsWithoutHome} from '../home/components/DraftsWithoutHome';
import {listAccountRows, listCompanyRows} from './moreRows';
import {MoreSection} from './MoreSection';

export function MoreScreen(): ReactElement {
  const {t} = useTranslation();
  return (
    <Screen header={<CompanyHeader />}>
      <ScreenScrollView>
        <Text role="heading" variant="page">
          {t('common.tabs.More')}
        </Text>
        <SessionExpiredBanner />
        <DraftsWithoutHome />
        <MoreSection
          title={t('more.sections.company')}
          rows={listCompanyRows(t)}
        />
        <MoreSection
          title={t('more.sections.account')}
          rows={listAccountRows(t)}
        />
      </ScreenScrollView>
    </Screen>
  );
}
