import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {formatNextStep} from '../../../components/customers/formatNextStep';
import {DueDatePill} from '../../../components/dates/DueDatePill';
import {RowSection} from '../../../components/lists/RowSection';
import {ListRow} from '../../../components/ui';
import {observeNextSteps} from '../../../database/nextSteps/queries';
import {getFormTitle} from '../../../forms/labels';
import {useLiveQuery} from '../../../hooks/useLiveQuery';
import {useToday} from '../../../hooks/useToday';
import {useLanguage} from '../../../i18n';
import {useCurrentCompanyId, useSession} from '../../../session/hooks';

/** The user's own next steps that are due today or overdue. */
export function DueNextSteps(): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const items = useLiveQuery(observeNextSteps, {
    companyId: useCurrentCompanyId(),
    userId: useSession().userId,
    dueBy: useToday(),
  });

  return (
    <RowSection title={t('home.nextSteps')} collapsedCount={2}>
      {items?.map(({visit, definition, customer}) => (
        <ListRow
          key={visit.id}
          icon={definition.icon}
          tone={definition.tone}
          title={customer?.record.name ?? getFormTitle(definition, language)}
          subtitle={formatNextStep({visit, definition}, language)}
          badge={
            visit.nextStepDate && <DueDatePill dueDate={visit.nextStepDate} />
          }
          onPress={() =>
            customer
              ? navigation.navigate('CustomerDetail', {customerId: customer.id})
              : navigation.navigate('VisitDetail', {visitId: visit.id})
          }
        />
      ))}
    </RowSection>
  );
}
