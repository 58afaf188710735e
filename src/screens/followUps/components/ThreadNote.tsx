import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {listMissingPhotoIds} from '../../../components/photos/listMissingPhotoIds';
import {PhotoStrip} from '../../../components/photos/PhotoGrid';
import {PhotoProgressPill} from '../../../components/photos/PhotoProgressPill';
import {isUnsent, SyncStatePill} from '../../../components/sync/SyncStatePill';
import {Avatar, Column, Row, Text} from '../../../components/ui';
import type {SyncState} from '../../../database/syncedRecords/syncedRow';
import {useFormatters} from '../../../i18n';
import {spacing} from '../../../theme';
import type {FollowUpNoteRecord} from '../../../types';

interface Props {
  note: FollowUpNoteRecord;
  authorName: string;
  receivedMediaIds: string[];
  syncState: SyncState;
}

export function ThreadNote({
  note: {text, photos, createdAt},
  authorName,
  receivedMediaIds,
  syncState,
}: Props): ReactElement {
  const {formatDateTime} = useFormatters();
  const hasMissingPhotos =
    listMissingPhotoIds(photos, receivedMediaIds).length > 0;

  return (
    <Column gap="sm" style={styles.note}>
      <Row>
        <Avatar name={authorName} />
        <Row gap="xs" justify="space-between" isWrapping style={styles.heading}>
          <Text variant="card">{authorName}</Text>
          {isUnsent(syncState) ? (
            <SyncStatePill syncState={syncState} />
          ) : (
            <Text variant="label">{formatDateTime(createdAt)}</Text>
          )}
        </Row>
      </Row>
      {text ? <Text selectable>{text}</Text> : null}
      <PhotoStrip
        photos={photos}
        receivedMediaIds={receivedMediaIds}
        title={authorName}
        columnCount={4}
      />
      {hasMissingPhotos && !isUnsent(syncState) && (
        <Row>
          <PhotoProgressPill
            photos={photos}
            receivedMediaIds={receivedMediaIds}
          />
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  note: {paddingVertical: spacing.md},
  heading: {flex: 1},
});
