import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  BottomSheet,
  type OverlayProps,
  useActionAfterClose,
} from '../../../components/ui';
import {useFormatters} from '../../../i18n';
import {colors} from '../../../theme';
import type {DayCount} from '../useWeekCounts';
import {BarRow} from './BarRow';

interface Props extends OverlayProps {
  days: DayCount[];
  onOpenDay: (day: DayCount) => void;
}

export function WeekSheet({
  days,
  onOpenDay,
  isVisible,
  onClose,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {formatWeekday, formatCalendarDate} = useFormatters();
  const {closeThenRun, runPendingAction} = useActionAfterClose(onClose);
  const totalCount = days.reduce((sum, day) => sum + day.visitCount, 0);

  return (
    <BottomSheet
      isVisible={isVisible}
      onClose={onClose}
      onClosed={runPendingAction}
      title={t('dashboard.week')}
      subtitle={t('visitList.count', {count: totalCount})}>
      {[...days].reverse().map(day => (
        <BarRow
          key={day.date}
          title={formatWeekday(day.date)}
          subtitle={formatCalendarDate(day.date)}
          value={t('visitList.count', {count: day.visitCount})}
          ratio={day.ratio}
          color={colors.accent}
          onPress={() => closeThenRun(() => onOpenDay(day))}
        />
      ))}
    </BottomSheet>
  );
}
