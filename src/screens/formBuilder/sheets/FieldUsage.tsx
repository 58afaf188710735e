import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {SelectField, SwitchRow} from '../../../components/ui';
import {listSemanticRoles} from '../../../forms/editing/elements';
import {canCopyFromLastVisit} from '../../../forms/lastVisit';
import type {FieldSectionProps} from './TypeSettings';

/** Where else an answer goes: reports, the next instance or visit, and other screens. */
export function FieldUsage({
  location: {field, step},
  onChange,
}: FieldSectionProps): ReactElement {
  const {t} = useTranslation();
  const hasStoredValue = !['photos', 'attachment', 'calculated'].includes(
    field.type,
  );
  const switches = [
    'officeOnly',
    Boolean(step.repeat) && hasStoredValue && 'copyFromPreviousInstance',
    canCopyFromLastVisit(field) && 'copyFromLastVisit',
  ] as const;
  const roles = listSemanticRoles(field.type);

  return (
    <>
      <View>
        {switches.map(
          key =>
            key && (
              <SwitchRow
                key={key}
                title={t(`formBuilder.field.${key}`)}
                subtitle={t(`formBuilder.field.${key}Description`)}
                value={Boolean(field[key])}
                onChange={value => onChange({...field, [key]: value})}
              />
            ),
        )}
      </View>
      {roles.length > 0 && (
        <SelectField
          label={t('formBuilder.field.semanticRole')}
          options={[null, ...roles].map(value => ({
            value,
            label: t(`formBuilder.field.semanticRoles.${value ?? 'none'}`),
          }))}
          value={field.semanticRole ?? null}
          onChange={semanticRole => onChange({...field, semanticRole})}
        />
      )}
    </>
  );
}
