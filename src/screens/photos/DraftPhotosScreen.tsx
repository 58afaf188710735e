import {useState} from 'react';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {CaptureTile} from '../../components/photos/CaptureTile';
import {TILE_GAP, TileGrid} from '../../components/photos/TileGrid';
import {useCaptures} from '../../components/photos/useCaptures';
import {usePhotos} from '../../components/photos/usePhotos';
import {
  Button,
  Column,
  List,
  Screen,
  ScreenHeader,
  Text,
  toggleValue,
  useDisclosure,
} from '../../components/ui';
import {useSystemBack} from '../../hooks/useSystemBack';
import type {RootScreenProps} from '../../navigation/routes';
import {spacing} from '../../theme';
import {MoveSheet} from './components/MoveSheet';
import {SelectablePhoto} from './components/SelectablePhoto';
import {buildPhotoRows, COLUMN_COUNT} from './photoRows';
import type {PhotoRow} from './photoRows';
import {usePhotoActions} from './usePhotoActions';
import {useQuestions} from './useQuestions';

/** All of a draft's photos by question, where several can be moved or deleted at once. */
export function DraftPhotosScreen({
  navigation,
  route,
}: RootScreenProps<'DraftPhotos'>): ReactElement {
  const {t} = useTranslation();
  const scope = route.params;
  const photos = usePhotos(scope);
  const blockedCapture = useCaptures(scope).find(capture => capture.error);
  const questions = useQuestions(scope);
  const {deleteWithUndo, moveWithUndo} = usePhotoActions(scope);
  const moveSheet = useDisclosure();
  /** Null outside selection mode. */
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);

  useSystemBack(selectedIds !== null, () => setSelectedIds(null));

  function applyToSelection(applyAction: (photoIds: string[]) => void): void {
    applyAction(selectedIds ?? []);
    setSelectedIds(null);
  }

  function renderRow({
    item: {heading, photos: rowPhotos},
  }: {
    item: PhotoRow;
  }): ReactElement {
    return (
      <View style={styles.row}>
        {heading && (
          <Column gap="none" style={styles.heading}>
            <Text variant="label">{heading.description}</Text>
            <Text role="heading" variant="card">
              {heading.label}
            </Text>
          </Column>
        )}
        <TileGrid columnCount={COLUMN_COUNT}>
          {rowPhotos.map((photo, index) => (
            <SelectablePhoto
              key={index}
              photo={photo}
              label={t('photos.photoNumber', {
                number: (photos?.indexOf(photo) ?? 0) + 1,
              })}
              isSelected={selectedIds?.includes(photo.id)}
              onOpen={() =>
                navigation.navigate('PhotoEditor', {scope, photoId: photo.id})
              }
              onToggle={() =>
                setSelectedIds(toggleValue(selectedIds ?? [], photo.id))
              }
            />
          ))}
        </TileGrid>
      </View>
    );
  }

  const photoCount = photos?.length ?? 0;
  const hasNoSelection = selectedIds?.length === 0;
  const hiddenHeading = {
    label: t('photos.hiddenTitle'),
    description: t('photos.hiddenDescription'),
  };
  return (
    <Screen
      header={
        <ScreenHeader
          title={t('photos.title')}
          subtitle={
            selectedIds
              ? t('photos.selected', {count: selectedIds.length})
              : t('photos.count', {count: photoCount})
          }
          right={
            photoCount > 0 && (
              <Button
                variant="text"
                label={t(selectedIds ? 'common.cancel' : 'photos.select')}
                onPress={() => setSelectedIds(selectedIds ? null : [])}
              />
            )
          }
        />
      }
      footer={
        selectedIds && (
          <>
            <Button
              variant="dangerSecondary"
              icon="trash"
              label={t('common.delete')}
              isFlexible
              isDisabled={hasNoSelection}
              onPress={() => applyToSelection(deleteWithUndo)}
            />
            <Button
              icon="folderInput"
              label={t('photos.move')}
              isFlexible
              isDisabled={hasNoSelection}
              onPress={moveSheet.open}
            />
          </>
        )
      }>
      <List
        items={photos && buildPhotoRows(photos, questions, hiddenHeading)}
        header={
          blockedCapture && (
            <TileGrid columnCount={COLUMN_COUNT}>
              <CaptureTile capture={blockedCapture} />
            </TileGrid>
          )
        }
        keyExtractor={row => row.key}
        renderItem={renderRow}
        ItemSeparatorComponent={null}
        emptyState={{
          icon: 'camera',
          title: t('photos.emptyTitle'),
          message: t('photos.emptyMessage'),
          action: {label: t('photos.backToVisit'), onPress: navigation.goBack},
        }}
      />
      <MoveSheet
        isVisible={moveSheet.isVisible}
        onClose={moveSheet.close}
        questions={questions}
        onMove={answerKey =>
          applyToSelection(ids => moveWithUndo(ids, answerKey))
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: {paddingBottom: TILE_GAP},
  heading: {paddingTop: spacing.md, paddingBottom: spacing.sm},
});
