import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FormScreen} from '../../components/form/FormScreen';
import {MissingRecordScreen} from '../../components/lists/MissingRecordScreen';
import type {VisitDraft} from '../../database/drafts/table';
import {updateDraft} from '../../database/drafts/writes';
import {useDraft} from '../../hooks/useDraft';
import type {RootScreenProps} from '../../navigation/routes';
import {useSession} from '../../session/hooks';
import {useSubmitForm} from '../../validation/useSubmitForm';
import {SubjectFields} from './components/SubjectFields';
import {
  buildSubjectSchema,
  getSubjectRequirements,
  type SubjectRequirements,
} from './subjectSchema';

/** An imported visit may lack a customer or site, and nobody should invent one to correct another value. */
function getDraftRequirements(draft: VisitDraft): SubjectRequirements {
  const {isCustomerRequired, isSiteRequired} = getSubjectRequirements(
    draft.definition,
  );
  const {customerId, siteId} = draft.editBase ?? draft;
  return {
    isCustomerRequired: isCustomerRequired && customerId !== null,
    isSiteRequired: isSiteRequired && siteId !== null,
  };
}

function DraftSubjectForm({draft}: {draft: VisitDraft}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const session = useSession();
  const requirements = getDraftRequirements(draft);
  const form = useSubmitForm({
    schema: buildSubjectSchema(requirements),
    defaultValues: {
      customerId: draft.customerId,
      siteId: draft.siteId,
      workOrder: draft.workOrder ?? '',
    },
    onSubmit: values =>
      updateDraft(session, draft.id, () => ({
        ...values,
        workOrder: values.workOrder || null,
      })),
    onSuccess: () => navigation.goBack(),
  });

  return (
    <FormScreen
      title={t('startVisit.changeTitle')}
      form={form}
      submitLabel={t('common.save')}>
      <SubjectFields
        form={form}
        companyId={draft.companyId}
        requirements={requirements}
        isOnSite={draft.purpose === 'visit'}
      />
    </FormScreen>
  );
}

export function VisitCustomerScreen({
  route,
}: RootScreenProps<'VisitCustomer'>): ReactElement {
  const {t} = useTranslation();
  const draft = useDraft(route.params.draftId);

  return draft ? (
    <DraftSubjectForm draft={draft} />
  ) : (
    <MissingRecordScreen
      title={t('startVisit.changeTitle')}
      isLoading={draft === undefined}
    />
  );
}
