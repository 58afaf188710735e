import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Row, Text, Touchable, useDisclosure} from '../../../components/ui';
import {useFormatters} from '../../../i18n';
import {colors, sizes, spacing} from '../../../theme';
import type {DayCount} from '../useWeekCounts';
import {WeekSheet} from './WeekSheet';

const MAX_BAR_HEIGHT = 40;
const MIN_BAR_HEIGHT = 3;

interface Props {
  days: DayCount[];
  onOpenDay: (day: DayCount) => void;
}

/** The bars are too narrow for a thumb, so the chart opens a sheet with a row per day. */
export function WeekChart({days, onOpenDay}: Props): ReactElement {
  const {t} = useTranslation();
  const {formatWeekday} = useFormatters();
  const sheet = useDisclosure();

  return (
    <>
      <View style={styles.chart}>
        <Touchable
          aria-label={t('dashboard.week')}
          onPress={sheet.open}
          style={styles.bars}>
          {days.map(({date, ratio}, index) => (
            <View key={date} style={styles.day}>
              <View
                style={[
                  styles.bar,
                  index === days.length - 1 && styles.todayBar,
                  {
                    height:
                      MIN_BAR_HEIGHT +
                      ratio * (MAX_BAR_HEIGHT - MIN_BAR_HEIGHT),
                  },
                ]}
              />
            </View>
          ))}
        </Touchable>
        <Row aria-hidden gap="none">
          {days.map(({date}) => (
            <View key={date} style={styles.day}>
              <Text variant="label" color={colors.textOnAccentSecondary}>
                {formatWeekday(date).charAt(0)}
              </Text>
            </View>
          ))}
        </Row>
      </View>
      <WeekSheet
        isVisible={sheet.isVisible}
        onClose={sheet.close}
        days={days}
        onOpenDay={onOpenDay}
      />
    </>
  );
}

const styles = StyleSheet.create({
  chart: {flexGrow: 1, flexBasis: 105, gap: spacing.xxs},
  // The touch area extends above the tallest bar.
  bars: {
    height: sizes.touch,
    marginTop: MAX_BAR_HEIGHT - sizes.touch,
    flexDirection: 'row',
    alignItems: 'flex-end',
  },
  day: {flex: 1, alignItems: 'center'},
  bar: {
    width: '72%',
    borderRadius: spacing.xs,
    backgroundColor: colors.accentBorder,
  },
  todayBar: {backgroundColor: colors.surface},
});
