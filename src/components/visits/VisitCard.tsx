import {memo, type ReactElement, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {VisitListItem} from '../../database/visits/queries';
import {evaluateVisit} from '../../forms/evaluateVisit';
import {formatAnswer} from '../../forms/formatAnswer';
import {getFormTitle, getLabel, joinLabels} from '../../forms/labels';
import {findRoleAnswer} from '../../forms/summary';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {useFormatters, useLanguage} from '../../i18n';
import {listMissingPhotoIds} from '../photos/listMissingPhotoIds';
import {PhotoStrip} from '../photos/PhotoGrid';
import {PhotoProgressPill} from '../photos/PhotoProgressPill';
import {isUnsent, SyncStatePill} from '../sync/SyncStatePill';
import {
  Card,
  Column,
  Divider,
  IconTile,
  LabeledValues,
  Row,
  Text,
  useScaledWidth,
} from '../ui';
import {isDateOnly} from './isDateOnly';
import {VisitResultPill} from './VisitResultPill';

/** Below this scaled width, the result would squeeze the form's title. */
const MIN_WIDTH_FOR_SIDE_PILL = 360;

interface Props {
  item: VisitListItem;
  authorName: string | undefined;
  /** For a list of one customer's visits. */
  isCustomerHidden?: boolean;
  onPress: (visitId: string) => void;
}

function VisitCardContent({
  item,
  authorName,
  isCustomerHidden,
  onPress,
}: Props): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  const {formatRelativeTime, formatShortDate} = useFormatters();
  // Keeps "5 min ago" true on a screen that stays open.
  useCurrentTime();
  const hasRoomForPill = useScaledWidth() >= MIN_WIDTH_FOR_SIDE_PILL;

  const {visit, definition, customer, site} = item;
  const {content, receivedMediaIds} = visit.record;
  const {photos} = content;
  const evaluation = useMemo(
    () => evaluateVisit(definition, content),
    [definition, content],
  );
  const subject = customer ? null : findRoleAnswer(evaluation, 'instanceTitle');
  const details = [
    subject && {
      label: getLabel(subject.field, language),
      value: formatAnswer(subject, language),
    },
    customer && !isCustomerHidden
      ? {label: t('common.customer'), value: customer.record.name}
      : null,
    site && {label: t('common.site'), value: site.record.name},
    visit.workOrder
      ? {label: t('common.workOrder'), value: visit.workOrder}
      : null,
  ].filter(detail => detail !== null);
  const formatVisitTime = isDateOnly(visit.record)
    ? formatShortDate
    : formatRelativeTime;
  const hasMissingPhotos =
    listMissingPhotoIds(photos, receivedMediaIds).length > 0;

  const resultPill = <VisitResultPill visit={visit} evaluation={evaluation} />;

  return (
    <Card
      isAlert={visit.syncState === 'failed'}
      onPress={() => onPress(visit.id)}>
      <Row gap="md">
        <IconTile icon={definition.icon} tone={definition.tone} />
        <Column gap="xxs" isFlexible>
          <Row justify="space-between">
            <Text variant="card">{getFormTitle(definition, language)}</Text>
            {hasRoomForPill && <View>{resultPill}</View>}
          </Row>
          <Text variant="caption">
            {joinLabels(authorName, formatVisitTime(visit.submittedAt))}
          </Text>
          {!hasRoomForPill && <Row>{resultPill}</Row>}
        </Column>
      </Row>
      {details.length > 0 && (
        <>
          <Divider />
          <LabeledValues items={details} />
        </>
      )}
      <PhotoStrip
        photos={photos}
        receivedMediaIds={receivedMediaIds}
        isInteractive={false}
      />
      {(isUnsent(visit.syncState) || hasMissingPhotos) && (
        <Row isWrapping>
          <SyncStatePill syncState={visit.syncState} />
          <PhotoProgressPill
            photos={photos}
            receivedMediaIds={receivedMediaIds}
          />
        </Row>
      )}
    </Card>
  );
}

export const VisitCard = memo(VisitCardContent);
