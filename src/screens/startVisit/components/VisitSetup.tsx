import {yupResolver} from '@hookform/resolvers/yup';
import type {ReactElement} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {NextStepCard} from '../../../components/customers/NextStepCard';
import {
  Button,
  IconTile,
  Screen,
  ScreenHeader,
  ScreenScrollView,
} from '../../../components/ui';
import type {PublishedForm} from '../../../database/forms/queries';
import {
  type LastVisitCopy,
  observeLastVisitCopy,
} from '../../../database/visits/suggestions';
import {listFields} from '../../../forms/fields';
import {getFormTitle} from '../../../forms/labels';
import {useRetainedLiveQuery} from '../../../hooks/useLiveQuery';
import {useLanguage} from '../../../i18n';
import {useMembership, useSession} from '../../../session/hooks';
import type {VisitContent} from '../../../types';
import type {VisitRequest} from '../routes';
import {
  buildSubjectSchema,
  getSubjectRequirements,
  type SubjectValues,
} from '../subjectSchema';
import {useStartVisit} from '../useStartVisit';
import {LastVisitCard} from './LastVisitCard';
import {SiteFollowUpsRow} from './SiteFollowUpsRow';
import {SubjectFields} from './SubjectFields';

interface Props {
  request: VisitRequest;
  publishedForm: PublishedForm;
}

export function VisitSetup({request, publishedForm}: Props): ReactElement {
  const {id: formId, companyId, definition} = publishedForm;
  const {t} = useTranslation();
  const language = useLanguage();
  const {userId} = useSession();
  const companyName = useMembership(companyId)?.companyName;
  const startVisit = useStartVisit('replace');
  const hasSubject = definition.customerRequirement !== 'none';
  const asksForNextStep = listFields(definition).some(
    field => field.semanticRole === 'nextStep',
  );
  const requirements = getSubjectRequirements(definition);
  const form = useForm<SubjectValues>({
    resolver: yupResolver(buildSubjectSchema(requirements)),
    defaultValues: {
      customerId: hasSubject ? (request.customerId ?? null) : null,
      siteId: null,
      workOrder: '',
    },
  });
  const [customerId, siteId] = useWatch({
    control: form.control,
    name: ['customerId', 'siteId'],
  });
  const lastVisitCopy = useRetainedLiveQuery(observeLastVisitCopy, {
    companyId,
    userId,
    formId,
    customerId: customerId ?? undefined,
    siteId: siteId ?? undefined,
  });

  function submitSetup(content?: VisitContent): void {
    void form.handleSubmit(values =>
      startVisit({
        ...request,
        draftValues: {...values, workOrder: values.workOrder || null, content},
      }),
    )();
  }

  function startFromLastVisit({source, content}: LastVisitCopy): void {
    if (hasSubject && siteId === null) {
      form.setValue('customerId', source.customer?.id ?? null);
      form.setValue('siteId', source.site?.id ?? null);
    }
    submitSetup(content);
  }

  return (
    <Screen
      header={
        <ScreenHeader
          leading="close"
          title={getFormTitle(definition, language)}
          subtitle={companyName}
          right={<IconTile icon={definition.icon} tone={definition.tone} />}
        />
      }
      footer={
        <Button
          isFlexible
          label={t(hasSubject ? 'startVisit.start' : 'startVisit.startBlank')}
          onPress={submitSetup}
        />
      }>
      <ScreenScrollView>
        {lastVisitCopy && (
          <LastVisitCard
            definition={definition}
            lastVisitCopy={lastVisitCopy}
            onPress={() => startFromLastVisit(lastVisitCopy)}
          />
        )}
        {hasSubject && lastVisitCopy !== undefined && (
          <SubjectFields
            form={form}
            companyId={companyId}
            requirements={requirements}
            isOnSite>
            {asksForNextStep && customerId !== null && (
              <NextStepCard companyId={companyId} customerId={customerId} />
            )}
          </SubjectFields>
        )}
        {siteId !== null && (
          <SiteFollowUpsRow companyId={companyId} siteId={siteId} />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
