import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {MissingRecordScreen} from '../../components/lists/MissingRecordScreen';
import {observeForm} from '../../database/forms/queries';
import {useLiveQuery} from '../../hooks/useLiveQuery';
import type {RootScreenProps} from '../../navigation/routes';
import {VisitSetup} from './components/VisitSetup';

export function VisitSetupScreen({
  route,
}: RootScreenProps<'VisitSetup'>): ReactElement {
  const {request} = route.params;
  const {t} = useTranslation();
  const form = useLiveQuery(observeForm, request.formId);

  return form ? (
    <VisitSetup request={request} publishedForm={form} />
  ) : (
    <MissingRecordScreen
      title={t('startVisit.title')}
      isLoading={form === undefined}
    />
  );
}
