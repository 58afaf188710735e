import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen, ScreenHeader} from '../../components/ui';
import {VisitList} from '../../components/visits/VisitList';
import type {RootScreenProps} from '../../navigation/routes';

/** The visits behind one figure of the dashboard. */
export function DashboardVisitsScreen({
  route,
}: RootScreenProps<'DashboardVisits'>): ReactElement {
  const {t} = useTranslation();
  const {title, subtitle, filter} = route.params;
  const message = t('dashboard.emptyMessage');

  return (
    <Screen header={<ScreenHeader title={title} subtitle={subtitle} />}>
      <VisitList
        filter={filter}
        hasCount
        emptyState={
          filter.hasBadResult
            ? {
                icon: 'circleCheck',
                tone: 'green',
                title: t('dashboard.noBadResults'),
              }
            : {icon: 'clipboardList', title: t('dashboard.noVisits'), message}
        }
      />
    </Screen>
  );
}
