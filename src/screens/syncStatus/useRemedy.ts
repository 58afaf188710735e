import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {type Action, useErrorToast} from '../../components/ui';
import {sitesTable} from '../../database/customers/table';
import {startEditDraft} from '../../database/drafts/writes';
import {getTarget} from '../../database/syncOps/operationLinks';
import type {SyncEntry} from '../../database/syncOverview/queries';
import {useCurrentMembership, useSession} from '../../session/hooks';
import type {Operation} from '../../types';

const CORRECTABLE_TYPES: Operation['type'][] = [
  'visit.edit',
  'customer.create',
  'customer.edit',
  'site.create',
  'site.edit',
];

/** Returns the action that removes the cause of a refusal, or null where the user has none. */
export function useRemedy({
  errorCode,
  isVisit,
  recordId,
  syncOp,
}: SyncEntry): Action | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const session = useSession();
  const membership = useCurrentMembership();
  const showError = useErrorToast();

  const isCorrectable =
    isVisit || (syncOp !== null && CORRECTABLE_TYPES.includes(syncOp.type));

  async function openCorrection(): Promise<void> {
    const entity = syncOp ? getTarget(syncOp.operation).entity : 'visit';
    if (entity === 'customer') {
      navigation.navigate('CustomerForm', {customerId: recordId});
    } else if (entity === 'site') {
      const {record} = await session.database.requireRow(sitesTable, recordId);
      navigation.navigate('SiteForm', {
        customerId: record.customerId,
        siteId: recordId,
      });
    } else {
      const draftId = await startEditDraft(session, recordId);
      navigation.navigate('Runner', {draftId});
    }
  }

  switch (errorCode) {
    case 'subscriptionRequired':
      return {
        label: t('syncStatus.remedies.renew'),
        onPress: () => navigation.navigate('Subscription'),
      };
    case 'accessEnded':
      return {
        label: t('companies.join.title'),
        onPress: () => navigation.navigate('JoinCompany'),
      };
    case 'versionConflict':
    case 'invalidForm':
      // The editor works in the current company.
      return syncOp?.companyId === membership?.companyId
        ? {
            label: t('syncStatus.remedies.openDraft'),
            onPress: () =>
              navigation.navigate('FormEditor', {formId: recordId}),
          }
        : null;
    case 'invalidRequest':
    case 'limitExceeded':
    case 'unsupportedFile':
    case 'fileTooLarge':
      return isCorrectable
        ? {
            label: t('syncStatus.remedies.correct'),
            onPress: () => openCorrection().catch(showError),
          }
        : null;
    default:
      return null;
  }
}
