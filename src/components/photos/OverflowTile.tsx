import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {tones} from '../../theme';
import {Text, Touchable} from '../ui';
import {PhotoTile} from './PhotoTile';

interface Props {
  count: number;
  onPress?: () => void;
}

/** Stands for the photos that do not fit. */
export function OverflowTile({count, onPress}: Props): ReactElement {
  const {t} = useTranslation();
  const tile = (
    <PhotoTile>
      <Text variant="card" color={tones.gray.text} numberOfLines={1}>
        +{count}
      </Text>
    </PhotoTile>
  );
  return onPress ? (
    <Touchable aria-label={t('photos.morePhotos', {count})} onPress={onPress}>
      {tile}
    </Touchable>
  ) : (
    tile
  );
}
