import {TZDate} from '@date-fns/tz';
import {format} from 'date-fns/format';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {SelectField} from '../../../components/ui';
import {useCurrentTime} from '../../../hooks/useCurrentTime';
import {useFormatters} from '../../../i18n';
import {useServices} from '../../../services';

interface Props {
  value: string;
  savedValue: string;
  onChange: (timeZone: string) => void;
}

/** Offers North America's time zones, the phone's own and the saved one, each with its current time. */
export function TimeZoneField({
  value,
  savedValue,
  onChange,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {locale} = useServices();
  const {formatTimeOfDay} = useFormatters();
  const now = useCurrentTime();
  const labels: Record<string, string> = t('companySettings.timeZones', {
    returnObjects: true,
  });
  const timeZones = new Set([
    savedValue,
    locale.getTimeZone(),
    ...Object.keys(labels),
  ]);

  return (
    <SelectField
      label={t('companySettings.timeZone')}
      hint={t('companySettings.timeZoneHint')}
      options={[...timeZones].map(timeZone => ({
        value: timeZone,
        label: labels[timeZone] ?? timeZone.replaceAll('_', ' '),
        description: formatTimeOfDay(
          format(new TZDate(now, timeZone), 'HH:mm'),
        ),
      }))}
      value={value}
      onChange={onChange}
    />
  );
}
