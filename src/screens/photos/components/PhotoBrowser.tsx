import {useState} from 'react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {DarkScreen} from '../../../components/photos/DarkScreen';
import {IconButton, Row} from '../../../components/ui';
import {spacing} from '../../../theme';
import {mediaColors} from '../../../theme/media';
import type {Photo} from '../../../types';
import {PhotoDetails} from './PhotoDetails';
import {PhotoPager} from './PhotoPager';

interface Props {
  photos: Photo[];
  initialPhotoId: string;
  receivedMediaIds?: string[];
  getSubtitle: (photo: Photo) => string | undefined;
  renderActions?: (photo: Photo) => ReactNode;
}

export function PhotoBrowser({
  photos,
  initialPhotoId,
  receivedMediaIds,
  getSubtitle,
  renderActions,
}: Props): ReactNode {
  const {t} = useTranslation();
  const [requestedIndex, setIndex] = useState(() =>
    photos.findIndex(({id}) => id === initialPhotoId),
  );
  const index = Math.max(0, Math.min(requestedIndex, photos.length - 1));
  const photo = photos[index];
  return (
    photo && (
      <DarkScreen
        title={t('photos.photoOf', {number: index + 1, total: photos.length})}
        subtitle={getSubtitle(photo)}>
        <PhotoPager
          photos={photos}
          currentPhoto={photo}
          receivedMediaIds={receivedMediaIds}
          onIndexChange={setIndex}
        />
        <Row gap="xs" style={styles.details}>
          <IconButton
            variant="plain"
            icon="chevronLeft"
            color={mediaColors.text}
            label={t('photos.previous')}
            isDisabled={index === 0}
            onPress={() => setIndex(index - 1)}
          />
          <PhotoDetails photo={photo} />
          <IconButton
            variant="plain"
            icon="chevronRight"
            color={mediaColors.text}
            label={t('photos.next')}
            isDisabled={index === photos.length - 1}
            onPress={() => setIndex(index + 1)}
          />
        </Row>
        {renderActions?.(photo)}
      </DarkScreen>
    )
  );
}

const styles = StyleSheet.create({
  details: {minHeight: 88, padding: spacing.sm, paddingVertical: spacing.md},
});
