import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {formatCoordinates} from '../../../components/location/formatCoordinates';
import {Icon, Row, Text} from '../../../components/ui';
import type {IconName} from '../../../components/ui';
import {useFormatters} from '../../../i18n';
import {spacing} from '../../../theme';
import {mediaColors} from '../../../theme/media';
import type {Photo} from '../../../types';

const COORDINATE_DECIMAL_COUNT = 5;

function Detail({icon, text}: {icon: IconName; text: string}): ReactElement {
  return (
    <Row gap="xs" style={styles.detail}>
      <Icon name={icon} size={14} color={mediaColors.textSecondary} />
      <Text variant="caption" color={mediaColors.textSecondary}>
        {text}
      </Text>
    </Row>
  );
}

export function PhotoDetails({photo}: {photo: Photo}): ReactElement {
  const {t} = useTranslation();
  const {formatDateTime} = useFormatters();
  const {caption, takenAt, lat, lng, source} = photo;
  const position =
    lat === null || lng === null
      ? t('photos.noLocation')
      : formatCoordinates(lat, lng, COORDINATE_DECIMAL_COUNT);
  return (
    <ScrollView
      style={styles.scrollView}
      contentContainerStyle={styles.content}>
      {caption ? (
        <Text variant="input" align="center" color={mediaColors.text}>
          {caption}
        </Text>
      ) : null}
      <Row gap="xxs" justify="center" isWrapping>
        <Detail icon="clock" text={formatDateTime(takenAt)} />
        <Detail icon="mapPin" text={position} />
        {source === 'library' && (
          <Detail icon="images" text={t('photos.fromLibrary')} />
        )}
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: {flex: 1, maxHeight: 160},
  content: {gap: spacing.xs},
  detail: {flexShrink: 1, paddingHorizontal: spacing.xs},
});
