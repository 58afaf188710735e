import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow, RowGroup} from '../../../components/ui';
import {observeFollowUpCount} from '../../../database/followUps/queries';
import {useLiveQuery} from '../../../hooks/useLiveQuery';

interface Props {
  companyId: string;
  siteId: string;
}

/** Leads to what earlier visits left open, so that a second walk does not log it twice. */
export function SiteFollowUpsRow({
  companyId,
  siteId,
}: Props): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const count = useLiveQuery(observeFollowUpCount, {
    companyId,
    siteId,
    isClosed: false,
  });

  return count ? (
    <RowGroup>
      <ListRow
        icon="flag"
        tone="amber"
        title={t('followUps.openAtSite', {count})}
        subtitle={t('followUps.openAtSiteHint')}
        onPress={() => navigation.navigate('FollowUpList', {companyId, siteId})}
      />
    </RowGroup>
  ) : null;
}
