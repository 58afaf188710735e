import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions} from 'react-native';
import type {PhotoTarget} from '../../database/media/tables';
import {colors} from '../../theme';
import type {Photo} from '../../types';
import {Icon, Touchable} from '../ui';
import {OverflowTile} from './OverflowTile';
import {listShots} from './photoScope';
import {PhotoTile} from './PhotoTile';
import {ShotTile} from './ShotTile';
import {TileGrid} from './TileGrid';
import {useCaptures} from './useCaptures';

/** Below this window width, five columns are too small for a thumb. */
const FIVE_COLUMN_WIDTH = 350;
const MAX_ROW_COUNT = 2;

interface Props {
  target: PhotoTarget;
  photos: Photo[];
  isHiddenWhenEmpty?: boolean;
}

/** The latest shots of `target`, and a tile that opens the camera. */
export function EditablePhotoStrip({
  target,
  photos,
  isHiddenWhenEmpty,
}: Props): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const shots = listShots(photos, useCaptures(target));
  const columnCount = useWindowDimensions().width < FIVE_COLUMN_WIDTH ? 4 : 5;
  const slotCount = columnCount * MAX_ROW_COUNT - 1;
  // A capture that needs attention is never folded away.
  const blockedIndex = shots.findIndex(shot => 'error' in shot);
  const hiddenCount = Math.min(
    shots.length > slotCount ? shots.length - slotCount + 1 : 0,
    blockedIndex < 0 ? Infinity : blockedIndex,
  );
  const [firstPhoto] = photos;
  if (isHiddenWhenEmpty && shots.length === 0) {
    return null;
  }

  return (
    <TileGrid columnCount={columnCount}>
      {hiddenCount > 0 && (
        <OverflowTile
          count={hiddenCount}
          onPress={
            firstPhoto &&
            (() =>
              navigation.navigate('PhotoEditor', {
                scope: target,
                photoId: firstPhoto.id,
              }))
          }
        />
      )}
      {shots.slice(hiddenCount).map((shot, index) => (
        <ShotTile
          key={shot.id}
          shot={shot}
          number={hiddenCount + index + 1}
          scope={target}
        />
      ))}
      <Touchable
        aria-label={t('photos.takePhotos')}
        onPress={() => navigation.navigate('Camera', target)}>
        <PhotoTile style={styles.cameraTile}>
          <Icon name="camera" size={22} color={colors.accentText} />
        </PhotoTile>
      </Touchable>
    </TileGrid>
  );
}

const styles = StyleSheet.create({
  cameraTile: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.accentBorder,
    backgroundColor: colors.accentWash,
  },
});
