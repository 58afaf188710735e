import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  BottomSheet,
  ChipRow,
  type ChoiceProps,
  DoneButton,
  FieldFrame,
  FORM_ICONS,
  type IconName,
  IconTile,
  type Option,
  type OverlayProps,
  SelectField,
  SwitchRow,
  TONES,
  Touchable,
} from '../../../components/ui';
import type {FormSettings} from '../../../forms/editing/edits';
import {selectDefinition} from '../../../redux/formEditor/selectors';
import {useAppSelector} from '../../../redux/hooks';
import {colors, radii, spacing} from '../../../theme';
import {useEdit} from '../editor/hooks';
import {BilingualField} from './BilingualField';

const CUSTOMER_REQUIREMENTS = [
  'customerAndSite',
  'customer',
  'optional',
  'none',
] as const;

interface TilePickerProps<Value> extends ChoiceProps<Value> {
  options: (Option<Value> & {icon: IconName})[];
}

function TilePicker<Value extends string>({
  label,
  options,
  value,
  onChange,
}: TilePickerProps<Value>): ReactElement {
  return (
    <FieldFrame label={label}>
      <ChipRow role="radiogroup" label={label}>
        {options.map(option => (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={option.value === value}
            haptic="selection"
            onPress={() => onChange(option.value)}
            style={[
              styles.tile,
              option.value === value && styles.selectedTile,
            ]}>
            <IconTile icon={option.icon} tone={option.tone} />
          </Touchable>
        ))}
      </ChipRow>
    </FieldFrame>
  );
}

export function FormSettingsSheet(overlayProps: OverlayProps): ReactElement {
  const {t} = useTranslation();
  const edit = useEdit();
  const form = useAppSelector(selectDefinition);
  const changeForm = (changes: Partial<FormSettings>): void =>
    edit({kind: 'changeForm', changes});

  return (
    <BottomSheet
      {...overlayProps}
      title={t('formBuilder.settings.title')}
      footer={<DoneButton onPress={overlayProps.onClose} />}>
      <BilingualField
        label={t('formBuilder.settings.name')}
        english={form.titleEn}
        spanish={form.titleEs}
        autoFocus={!form.titleEn && !form.titleEs}
        onChange={(titleEn, titleEs) => changeForm({titleEn, titleEs})}
      />
      <TilePicker
        label={t('formBuilder.settings.icon')}
        options={FORM_ICONS.map(icon => ({
          value: icon,
          icon,
          tone: form.tone,
          label: t(`formBuilder.settings.icons.${icon}`),
        }))}
        value={form.icon}
        onChange={icon => changeForm({icon})}
      />
      <TilePicker
        label={t('formBuilder.settings.tone')}
        options={TONES.map(tone => ({
          value: tone,
          icon: form.icon,
          tone,
          label: t(`formBuilder.settings.tones.${tone}`),
        }))}
        value={form.tone}
        onChange={tone => changeForm({tone})}
      />
      <BilingualField
        label={t('formBuilder.settings.description')}
        english={form.descriptionEn}
        spanish={form.descriptionEs}
        onChange={(descriptionEn, descriptionEs) =>
          changeForm({descriptionEn, descriptionEs})
        }
      />
      <SelectField
        label={t('formBuilder.settings.customerRequirement')}
        options={CUSTOMER_REQUIREMENTS.map(value => ({
          value,
          label: t(`formBuilder.settings.customerRequirements.${value}`),
        }))}
        value={form.customerRequirement}
        onChange={customerRequirement => changeForm({customerRequirement})}
      />
      <SwitchRow
        title={t('formBuilder.settings.passRemaining')}
        subtitle={t('formBuilder.settings.passRemainingDescription')}
        value={form.allowPassRemaining}
        onChange={allowPassRemaining => changeForm({allowPassRemaining})}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  tile: {
    padding: spacing.xxs,
    borderWidth: 2,
    borderRadius: radii.button + 2,
    borderColor: colors.transparent,
  },
  selectedTile: {borderColor: colors.accent},
});
