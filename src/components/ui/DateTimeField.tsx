import {format} from 'date-fns/format';
import {parse} from 'date-fns/parse';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {LOCALES, useFormatters, useLanguage} from '../../i18n';
import {useServices} from '../../services';
import type {FieldFrameProps} from './FieldFrame';
import {PickerField} from './PickerField';
import {useDisclosure} from './useDisclosure';

const MODES = {
  date: {
    pattern: 'yyyy-MM-dd',
    icon: 'calendar',
    formatter: 'formatCalendarDate',
  },
  time: {pattern: 'HH:mm', icon: 'clock', formatter: 'formatTimeOfDay'},
} as const;

interface Props extends FieldFrameProps {
  value: string | null;
  onChange: (value: string | null) => void;
  placeholder?: string;
  isClearable?: boolean;
}

function DateTimeField({
  mode,
  value,
  onChange,
  isClearable,
  ...fieldProps
}: Props & {mode: keyof typeof MODES}): ReactElement {
  const {t} = useTranslation();
  const {DateTimePicker} = useServices();
  const language = useLanguage();
  const formatters = useFormatters();
  const picker = useDisclosure();
  const {pattern, icon, formatter} = MODES[mode];
  return (
    <>
      <PickerField
        {...fieldProps}
        icon={icon}
        text={value && formatters[formatter](value)}
        onPress={picker.open}
        onClear={isClearable ? () => onChange(null) : undefined}
      />
      {picker.isVisible && (
        <DateTimePicker
          mode={mode}
          value={value ? parse(value, pattern, new Date()) : new Date()}
          locale={LOCALES[language]}
          title={fieldProps.label}
          confirmLabel={t('common.done')}
          cancelLabel={t('common.cancel')}
          onCancel={picker.close}
          onConfirm={date => {
            picker.close();
            onChange(format(date, pattern));
          }}
        />
      )}
    </>
  );
}

/** `value` is a calendar date, `YYYY-MM-DD`. */
export function DateField(props: Props): ReactElement {
  return <DateTimeField {...props} mode="date" />;
}

/** `value` is a time of day, `HH:mm`. */
export function TimeField(props: Props): ReactElement {
  return <DateTimeField {...props} mode="time" />;
}
