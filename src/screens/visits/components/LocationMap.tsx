import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';
import {
  computeDistanceMeters,
  formatDistance,
} from '../../../components/location/distance';
import {formatCoordinates} from '../../../components/location/formatCoordinates';
import {Icon, Row, Text} from '../../../components/ui';
import {colors, radii, spacing, tones} from '../../../theme';
import type {SiteRecord, VisitRecord} from '../../../types';

const MIN_DISPLAYED_DISTANCE_M = 1;
const MAP_HEIGHT = 104;
const HALO_RADIUS = 28;
/** Wider than any screen, so that the drawing is cropped and never stretched. */
const MAP_WIDTH = 1440;
const GRID_SPACING = 36;
const VIEW_BOX = `${-MAP_WIDTH / 2} ${-MAP_HEIGHT / 2} ${MAP_WIDTH} ${MAP_HEIGHT}`;
const GRID_PATH = Array.from({length: MAP_WIDTH / GRID_SPACING}, (_, index) => {
  const start = -MAP_WIDTH / 2;
  const offset = start + index * GRID_SPACING;
  return `M${offset} ${start}v${MAP_WIDTH}M${start} ${offset}h${MAP_WIDTH}`;
}).join('');
/** Its tip is at the origin. */
const PIN_PATH =
  'M0 0c-6-6.5-9.5-11-9.5-15.5a9.5 9.5 0 0 1 19 0c0 4.5-3.5 9-9.5 15.5z';

interface Props {
  visit: VisitRecord;
  site: SiteRecord | undefined;
}

/** A pin with the visit's coordinates, their accuracy and their distance from the site. */
export function LocationMap({visit, site}: Props): ReactElement {
  const {t} = useTranslation();
  const {lat, lng, gpsAccuracyM} = visit;
  if (lat === null || lng === null) {
    return (
      <Row justify="center" style={styles.noLocation}>
        <Icon name="mapPin" color={tones.gray.text} />
        <Text color={tones.gray.text}>{t('runner.location.none')}</Text>
      </Row>
    );
  }

  const distanceM = site ? computeDistanceMeters(visit, site) : null;
  return (
    <View style={styles.map}>
      <View
        accessible
        role="img"
        aria-label={t('visits.location.map')}
        style={StyleSheet.absoluteFill}>
        <Svg
          width="100%"
          height="100%"
          viewBox={VIEW_BOX}
          preserveAspectRatio="xMidYMid slice">
          <Path
            d={GRID_PATH}
            stroke={colors.accentBorder}
            strokeOpacity={0.4}
          />
          <Circle
            r={HALO_RADIUS}
            fill={colors.accent}
            fillOpacity={0.14}
            stroke={colors.accentBorder}
          />
          <Path d={PIN_PATH} fill={colors.accent} />
          <Circle cy={-15.5} r={3.5} fill={colors.surface} />
        </Svg>
      </View>
      {distanceM !== null && (
        <Text variant="pill" color={colors.accentText}>
          {distanceM < MIN_DISPLAYED_DISTANCE_M
            ? t('visits.location.atSite')
            : t('visits.location.distance', {
                distance: formatDistance(distanceM),
              })}
        </Text>
      )}
      <Row justify="space-between" style={styles.readings}>
        <Text variant="label" color={tones.gray.text} selectable>
          {formatCoordinates(lat, lng)}
        </Text>
        {gpsAccuracyM !== null && (
          <Text
            variant="label"
            color={tones.gray.text}>{`±${formatDistance(gpsAccuracyM)}`}</Text>
        )}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  map: {
    minHeight: MAP_HEIGHT,
    gap: 2 * HALO_RADIUS,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    overflow: 'hidden',
    backgroundColor: colors.accentWash,
  },
  readings: {marginTop: 'auto'},
  noLocation: {
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: tones.gray.fill,
  },
});
