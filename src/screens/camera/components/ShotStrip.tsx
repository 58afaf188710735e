import {useRef} from 'react';
import type {ComponentRef, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import type {Shot} from '../../../components/photos/photoScope';
import {ShotTile} from '../../../components/photos/ShotTile';
import {Button, Row, Text} from '../../../components/ui';
import type {PhotoTarget} from '../../../database/media/tables';
import {spacing} from '../../../theme';
import {mediaColors} from '../../../theme/media';

const TILE_SIZE = 56;
/** Keeps memory flat in a long run; the editor reaches the earlier shots. */
const MAX_TILE_COUNT = 10;

interface Props {
  target: PhotoTarget;
  shots: Shot[];
  hasHint: boolean;
  onNextItem?: () => void;
}

export function ShotStrip({
  target,
  shots,
  hasHint,
  onNextItem,
}: Props): ReactElement {
  const {t} = useTranslation();
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const firstIndex = Math.max(0, shots.length - MAX_TILE_COUNT);
  if (shots.length === 0) {
    return (
      <Row justify="center" style={styles.strip}>
        <Text
          variant="caption"
          align="center"
          color={mediaColors.textSecondary}>
          {hasHint && t(onNextItem ? 'camera.walkHint' : 'camera.hint')}
        </Text>
      </Row>
    );
  }
  return (
    <Row gap="sm" style={styles.strip}>
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.tiles}
        onContentSizeChange={() =>
          scrollRef.current?.scrollToEnd({animated: false})
        }>
        {shots.slice(firstIndex).map((shot, index) => (
          <ShotTile
            key={shot.id}
            shot={shot}
            number={firstIndex + index + 1}
            scope={target}
            size={TILE_SIZE}
          />
        ))}
      </ScrollView>
      {onNextItem && (
        <Button
          variant="secondary"
          icon="arrowRight"
          label={t('camera.nextItem')}
          isCompact
          onPress={onNextItem}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: {minHeight: TILE_SIZE + 2 * spacing.md, padding: spacing.md},
  tiles: {gap: spacing.sm},
});
