import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FirstFormCard} from '../../../components/formBuilder/FirstFormCard';
import {DownloadPending} from '../../../components/sync/DownloadPending';
import {useDownloadState} from '../../../components/sync/useDownloadState';
import {EmptyState} from '../../../components/ui';
import {observeFirstFormStage} from '../../../database/formDrafts/queries';
import {useLiveQuery} from '../../../hooks/useLiveQuery';
import {useCurrentCompanyId, usePermission} from '../../../session/hooks';

interface Props {
  companyId: string;
}

/** Says why the company offers no form, and leads an admin to the form builder. */
export function NoForms({companyId}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const downloadState = useDownloadState(companyId, 'forms');
  const stage = useLiveQuery(observeFirstFormStage, companyId);
  const isCurrentCompany = useCurrentCompanyId() === companyId;
  const canOpenBuilder = usePermission('manageForms') && isCurrentCompany;

  if (downloadState !== 'complete') {
    return <DownloadPending state={downloadState} />;
  }
  if (canOpenBuilder && stage !== 'published') {
    return <FirstFormCard />;
  }
  return (
    <EmptyState
      icon="clipboardList"
      title={t('startVisit.forms.emptyTitle')}
      message={t(
        canOpenBuilder
          ? 'startVisit.forms.allArchived'
          : 'startVisit.forms.askAdmin',
      )}
      action={
        canOpenBuilder
          ? {
              label: t('startVisit.forms.manage'),
              onPress: () => navigation.navigate('Forms'),
            }
          : undefined
      }
    />
  );
}
