import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {observeNextSteps} from '../../database/nextSteps/queries';
import {getFormTitle} from '../../forms/labels';
import {useLiveQuery} from '../../hooks/useLiveQuery';
import {useLanguage} from '../../i18n';
import {DueDatePill} from '../dates/DueDatePill';
import {Card, Row, Text} from '../ui';
import {formatNextStep} from './formatNextStep';

interface Props {
  companyId: string;
  customerId: string;
}

export function NextStepCard({
  companyId,
  customerId,
}: Props): ReactElement | null {
  const {t} = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const [item] = useLiveQuery(observeNextSteps, {companyId, customerId}) ?? [];
  if (!item) {
    return null;
  }

  const {visit, definition} = item;
  return (
    <Card
      gap="sm"
      onPress={() => navigation.navigate('VisitDetail', {visitId: visit.id})}>
      <Row justify="space-between" isWrapping>
        <Text variant="card">{t('customers.nextStep.title')}</Text>
        {visit.nextStepDate ? (
          <DueDatePill dueDate={visit.nextStepDate} />
        ) : null}
      </Row>
      <Text>{formatNextStep(item, language)}</Text>
      <Text variant="label">
        {t('customers.nextStep.closedBy', {
          title: getFormTitle(definition, language),
        })}
      </Text>
    </Card>
  );
}
