import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useCompanyCaption} from '../../../components/company/useCompanyCaption';
import {ListRow, RowGroup} from '../../../components/ui';
import {observeFollowUpCount} from '../../../database/followUps/queries';
import {useLiveQuery} from '../../../hooks/useLiveQuery';
import {useSession} from '../../../session/hooks';

interface Props {
  companyId: string;
}

/** Leads to the follow-ups that one company's office assigned to the user. */
export function AssignedFollowUpsRow({companyId}: Props): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const companyCaption = useCompanyCaption(companyId);
  const count = useLiveQuery(observeFollowUpCount, {
    companyId,
    assigneeId: useSession().userId,
    isClosed: false,
  });

  return count ? (
    <RowGroup>
      <ListRow
        icon="flag"
        tone="amber"
        title={t('home.assignedFollowUps', {count})}
        subtitle={companyCaption}
        onPress={() =>
          navigation.navigate('FollowUpList', {companyId, isMine: true})
        }
      />
    </RowGroup>
  ) : null;
}
