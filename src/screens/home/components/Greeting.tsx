import {getHours} from 'date-fns/getHours';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pill, Row, Text} from '../../../components/ui';
import {useCurrentTime} from '../../../hooks/useCurrentTime';
import {useAccount, useSyncStatus} from '../../../session/hooks';

const AFTERNOON_HOUR = 12;
const EVENING_HOUR = 18;

function getDayPeriod(hour: number): 'morning' | 'afternoon' | 'evening' {
  if (hour < AFTERNOON_HOUR) {
    return 'morning';
  }
  return hour < EVENING_HOUR ? 'afternoon' : 'evening';
}

export function Greeting(): ReactElement {
  const {t} = useTranslation();
  const [name = ''] = useAccount().user.displayName.split(' ');
  const dayPeriod = getDayPeriod(getHours(useCurrentTime()));
  const {isOnline, errorCode} = useSyncStatus();

  return (
    <Row justify="space-between" isWrapping>
      <Text role="heading" variant="page">
        {t(`home.greeting.${dayPeriod}`, {name})}
      </Text>
      {(!isOnline || errorCode === 'noConnection') && (
        <Pill tone="amber" icon="cloudOff" label={t('common.noSignal')} />
      )}
    </Row>
  );
}
