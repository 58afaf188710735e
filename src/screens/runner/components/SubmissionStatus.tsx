import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {SessionExpiredBanner} from '../../../components/account/SessionExpiredBanner';
import {PhotoProgressPill} from '../../../components/photos/PhotoProgressPill';
import {
  Banner,
  Card,
  EmptyState,
  Heading,
  IconTile,
  Pill,
  Row,
  useAnnouncement,
} from '../../../components/ui';
import type {VisitListItem} from '../../../database/visits/queries';
import {getFormTitle, joinLabels} from '../../../forms/labels';
import {useLanguage} from '../../../i18n';
import {useCurrentMembership, useMembership} from '../../../session/hooks';

const STATES = {
  waiting: {icon: 'cloudUpload', tone: 'amber', label: 'common.waitingToSend'},
  sent: {icon: 'circleCheck', tone: 'green', label: 'common.sent'},
  failed: {icon: 'triangleAlert', tone: 'red', label: 'common.notSent'},
} as const;

interface Props {
  item: VisitListItem;
}

/** Says whether the office has the visit, and changes by itself once it does. */
export function SubmissionStatus({item}: Props): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const {visit, definition, customer, site} = item;
  const {badResultCount, content, receivedMediaIds, workOrder} = visit.record;
  const membership = useMembership(visit.companyId);
  const isOtherCompany = useCurrentMembership()?.companyId !== visit.companyId;
  const state = visit.syncState === 'synced' ? 'sent' : visit.syncState;
  const {icon, tone, label} = STATES[state];
  const title = t(`runner.submitted.${state}Title`);
  useAnnouncement(title);
  const failureAction = {
    label: t('runner.submitted.seeWhy'),
    onPress: () => navigation.navigate('SyncStatus'),
  };
  return (
    <>
      <EmptyState
        icon={icon}
        tone={tone}
        title={title}
        message={t(`runner.submitted.${state}Message`)}
        action={state === 'failed' ? failureAction : undefined}
      />
      {state === 'waiting' && <SessionExpiredBanner />}
      <Card>
        <Row gap="md">
          <IconTile icon={definition.icon} tone={definition.tone} />
          <Heading
            title={getFormTitle(definition, language)}
            subtitle={joinLabels(
              customer?.record.name,
              site?.record.name,
              workOrder,
            )}
          />
        </Row>
        <Row isWrapping>
          <Pill icon={icon} tone={tone} label={t(label)} />
          <PhotoProgressPill
            photos={content.photos}
            receivedMediaIds={receivedMediaIds}
          />
        </Row>
      </Card>
      {membership && isOtherCompany && (
        <Banner
          tone="blue"
          icon="building"
          message={t('runner.submitted.otherCompany', {
            company: membership.companyName,
          })}
        />
      )}
      {badResultCount > 0 && (
        <Banner
          tone={state === 'sent' ? 'blue' : 'amber'}
          icon="flag"
          title={t('runner.badResults', {count: badResultCount})}
          message={t(
            `runner.submitted.${state === 'sent' ? 'followUps' : 'urgent'}`,
          )}
        />
      )}
    </>
  );
}
