import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Column, Divider, SwitchRow, Text} from '../../../components/ui';
import {canHaveRule, createDefaultRule} from '../../../forms/editing/elements';
import {spacing} from '../../../theme';
import {describeRule, useWording} from '../descriptions';
import {useRuleSubject} from '../editor/hooks';
import {ConditionRow} from './ConditionRow';
import {RuleEditor} from './RuleEditor';
import type {FieldSectionProps} from './TypeSettings';

function BadResultSettings({
  location: {field},
  onChange,
}: FieldSectionProps): ReactElement {
  const wording = useWording();
  const {t} = wording;
  const subject = useRuleSubject(field.id) ?? {field};
  const {badWhen} = field;
  return (
    <>
      <SwitchRow
        title={t('formBuilder.field.badResult')}
        subtitle={t('formBuilder.field.badResultDescription')}
        value={Boolean(badWhen)}
        onChange={isOn =>
          onChange({...field, badWhen: isOn ? createDefaultRule(field) : null})
        }
      />
      {badWhen && (
        <Column gap="sm" style={styles.rule}>
          <RuleEditor
            subject={subject}
            rule={badWhen}
            onChange={rule => onChange({...field, badWhen: rule})}
          />
          <Text variant="caption">
            {t('formBuilder.rule.badSentence', {
              rule: describeRule(wording, subject, badWhen),
            })}
          </Text>
        </Column>
      )}
      <Divider />
    </>
  );
}

/** Whether a question must be answered, when it is bad, and when it is shown. */
export function FieldRules({
  location,
  onChange,
}: FieldSectionProps): ReactElement {
  const {t} = useTranslation();
  const {field, position} = location;
  return (
    <View>
      {field.type !== 'calculated' && (
        <SwitchRow
          title={t('formBuilder.field.required')}
          subtitle={t('formBuilder.field.requiredDescription')}
          value={Boolean(field.required)}
          onChange={required => onChange({...field, required})}
        />
      )}
      {(field.type === 'passFail' || field.type === 'yesNo') && (
        <SwitchRow
          title={t('formBuilder.field.notApplicable')}
          subtitle={t('formBuilder.field.notApplicableDescription')}
          value={Boolean(field.allowNotApplicable)}
          onChange={allowNotApplicable =>
            onChange({...field, allowNotApplicable})
          }
        />
      )}
      <Divider />
      {(canHaveRule(field) || field.badWhen) && (
        <BadResultSettings location={location} onChange={onChange} />
      )}
      <ConditionRow
        title={t('formBuilder.condition.title')}
        emptyText={t('formBuilder.condition.always')}
        condition={field.visibleWhen}
        position={position}
        onChange={visibleWhen => onChange({...field, visibleWhen})}
      />
      <Divider />
    </View>
  );
}

const styles = StyleSheet.create({
  rule: {paddingBottom: spacing.md},
});
