import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {VisitRow} from '../../database/visits/table';
import {usePermission} from '../../session/hooks';
import {Banner} from '../ui';

interface Props {
  visit: VisitRow;
}

/** Tells those who can send the report that its latest delivery did not reach the customer. */
export function RefusedDeliveryBanner({visit}: Props): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const canSend =
    usePermission('sendReports', visit.companyId) && !visit.isVoid;
  const delivery = visit.record.reportDeliveries.at(-1);

  return canSend && delivery?.state === 'refused' ? (
    <Banner
      tone="red"
      message={t('reports.deliveries.notReceived', {
        email: delivery.recipientEmail,
      })}
      action={{
        label: t('reports.deliveries.sendAgain'),
        onPress: () => navigation.navigate('SendReport', {visitId: visit.id}),
      }}
    />
  ) : null;
}
