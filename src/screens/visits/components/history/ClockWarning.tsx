import {formatDistanceStrict} from 'date-fns/formatDistanceStrict';
import {es} from 'date-fns/locale/es';
import {secondsToMilliseconds} from 'date-fns/secondsToMilliseconds';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useLanguage} from '../../../../i18n';
import {WarningLine} from '../WarningLine';

/** The server sets the `clockSkew` flag past the same offset. */
const MAX_CLOCK_OFFSET_SECONDS = 300;

interface Props {
  /** The server's clock minus the device's. */
  offsetSeconds: number;
}

export function ClockWarning({offsetSeconds}: Props): ReactElement | null {
  const {t} = useTranslation();
  const language = useLanguage();
  if (Math.abs(offsetSeconds) <= MAX_CLOCK_OFFSET_SECONDS) {
    return null;
  }
  const duration = formatDistanceStrict(
    0,
    secondsToMilliseconds(offsetSeconds),
    {
      locale: language === 'es' ? es : undefined,
    },
  );
  const direction = offsetSeconds < 0 ? 'clockAhead' : 'clockBehind';
  return (
    <WarningLine
      icon="clock"
      message={t(`visits.history.${direction}`, {duration})}
    />
  );
}
