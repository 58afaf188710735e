import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {DueDatePill} from '../../../components/dates/DueDatePill';
import {FollowUpStatePill} from '../../../components/followUps/FollowUpStatePill';
import {PhotoThumbnail} from '../../../components/photos/PhotoThumbnail';
import {SyncStatePill} from '../../../components/sync/SyncStatePill';
import {
  Column,
  Icon,
  IconTile,
  Pill,
  Row,
  surfaces,
  Text,
  Touchable,
} from '../../../components/ui';
import type {FollowUpListItem} from '../../../database/followUps/queries';
import {getFormTitle, joinLabels} from '../../../forms/labels';
import {useFormatters, useLanguage} from '../../../i18n';
import {colors, sizes, spacing} from '../../../theme';
import {describeFollowUp} from '../describeFollowUp';

interface Props {
  item: FollowUpListItem;
  assigneeName: string | undefined;
  /** Undefined outside selection mode. */
  isSelected: boolean | undefined;
  onOpen: (followUpId: string) => void;
  onToggle: (followUpId: string) => void;
}

export const FollowUpCard = memo(function FollowUpCardContent({
  item: {followUp, source},
  assigneeName,
  isSelected,
  onOpen,
  onToggle,
}: Props): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  const {formatShortDate} = useFormatters();
  const isSelectable = isSelected !== undefined;
  const description =
    source && describeFollowUp(followUp.record, source, language);
  const photo = description?.photos[0];
  const summary = description?.summary ?? t('followUps.visitPending');

  return (
    <Touchable
      role={isSelectable ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      haptic={isSelectable ? 'selection' : undefined}
      onPress={() => (isSelectable ? onToggle : onOpen)(followUp.id)}
      onLongPress={() => onToggle(followUp.id)}
      style={[surfaces.card, styles.card, isSelected && styles.selected]}>
      <Row gap="md" align="flex-start">
        {photo ? (
          <PhotoThumbnail
            photo={photo}
            isReceived={source?.visit.record.receivedMediaIds.includes(
              photo.id,
            )}
            size={sizes.input}
          />
        ) : (
          <IconTile
            icon={source?.definition.icon ?? 'flag'}
            tone={source?.definition.tone ?? 'gray'}
            size={sizes.input}
          />
        )}
        <Column gap="xxs" isFlexible>
          <Text variant="card" numberOfLines={3}>
            {description?.title ?? t('followUps.title')}
          </Text>
          {summary ? <Text numberOfLines={3}>{summary}</Text> : null}
          <Text variant="caption">
            {joinLabels(
              description?.subject,
              source && getFormTitle(source.definition, language),
              formatShortDate(followUp.createdAt),
            )}
          </Text>
        </Column>
        {isSelectable && (
          <Icon
            name={isSelected ? 'squareCheck' : 'square'}
            size={24}
            color={isSelected ? colors.accent : colors.controlOff}
          />
        )}
      </Row>
      <Row gap="xs" isWrapping>
        <FollowUpStatePill state={followUp.state} />
        {followUp.dueDate && !followUp.isClosed ? (
          <DueDatePill dueDate={followUp.dueDate} />
        ) : null}
        {assigneeName ? <Pill icon="user" label={assigneeName} /> : null}
        <SyncStatePill syncState={followUp.syncState} />
      </Row>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: {padding: spacing.lg, gap: spacing.md},
  selected: {borderColor: colors.accent, backgroundColor: colors.accentWash},
});
