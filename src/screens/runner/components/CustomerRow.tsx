import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../../components/ui';
import type {VisitDraft} from '../../../database/drafts/table';
import {joinLabels} from '../../../forms/labels';
import {useVisitSubject} from '../hooks/useVisitSubject';

interface Props {
  draft: VisitDraft;
  onPress: () => void;
}

export function hasCustomerDetails({purpose, definition}: VisitDraft): boolean {
  return purpose !== 'tryOut' && definition.customerRequirement !== 'none';
}

/** The visit's customer, site and work order. */
export function CustomerRow({draft, onPress}: Props): ReactElement {
  const {t} = useTranslation();
  const {customerName, siteName} = useVisitSubject(draft);
  return (
    <ListRow
      icon="building"
      title={customerName ?? t('runner.review.noCustomer')}
      subtitle={joinLabels(siteName, draft.workOrder)}
      onPress={onPress}
    />
  );
}
