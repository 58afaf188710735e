import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {type Action, useErrorToast} from '../../components/ui';
import {startEditDraft} from '../../database/drafts/writes';
import type {SyncEntry} from '../../database/syncOverview/queries';
import {useCurrentMembership, useSession} from '../../session/hooks';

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

  async function correctVisit(): Promise<void> {
    navigation.navigate('Runner', {
      draftId: await startEditDraft(session, recordId),
    });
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
      return isVisit || syncOp?.type === 'visit.edit'
        ? {
            label: t('syncStatus.remedies.correct'),
            onPress: () => correctVisit().catch(showError),
          }
        : null;
    default:
      return null;
  }
}
