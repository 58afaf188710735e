import {type ReactElement, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {SelectField} from '../../../components/ui';
import {useCurrentTime} from '../../../hooks/useCurrentTime';
import {createFormatters, useLanguage} from '../../../i18n';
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
  const language = useLanguage();
  const now = useCurrentTime();
  const options = useMemo(() => {
    const labels: Record<string, string> = t('companySettings.timeZones', {
      returnObjects: true,
    });
    const timeZones = new Set([
      savedValue,
      locale.getTimeZone(),
      ...Object.keys(labels),
    ]);
    return [...timeZones].map(timeZone => ({
      value: timeZone,
      label: labels[timeZone] ?? timeZone.replaceAll('_', ' '),
      description: createFormatters(language, timeZone).formatTime(now),
    }));
  }, [language, locale, now, savedValue, t]);

  return (
    <SelectField
      label={t('companySettings.timeZone')}
      hint={t('companySettings.timeZoneHint')}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}
