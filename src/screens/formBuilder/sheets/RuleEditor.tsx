import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  Chip,
  ChipGroup,
  FieldFrame,
  Row,
  SelectField,
} from '../../../components/ui';
import {createValueRule} from '../../../forms/editing/elements';
import {getUnitLabel} from '../../../forms/labels';
import {
  checkRule,
  getRuleValues,
  listRuleValues,
} from '../../../forms/referenceChecks';
import type {Rule} from '../../../types';
import {formatRuleValue, type RuleSubject, useWording} from '../descriptions';
import {AmountField} from './AmountField';

const COMPARISONS = ['lt', 'gt', 'gte', 'equals', 'notBetween'] as const;

interface Props {
  subject: RuleSubject;
  rule: Rule;
  onChange: (rule: Rule) => void;
}

function ValueChips({
  subject,
  rule,
  onChange,
  values,
}: Props & {values: string[]}): ReactElement {
  const {t, language} = useWording();
  const ruleValues = getRuleValues(rule) ?? [];
  const hasSelection = values.some(value => ruleValues.includes(value));

  function toggleValue(toggled: string): void {
    onChange(
      createValueRule(
        values.filter(
          value => ruleValues.includes(value) !== (value === toggled),
        ),
      ),
    );
  }

  return (
    <FieldFrame
      label={t('formBuilder.rule.answers')}
      isLabelHidden
      error={hasSelection ? undefined : t('formBuilder.rule.chooseAnswers')}>
      <ChipGroup role="group" label={t('formBuilder.rule.answers')}>
        {values.map(value => (
          <Chip
            key={value}
            role="checkbox"
            icon={ruleValues.includes(value) ? 'check' : undefined}
            label={formatRuleValue(subject, value, language)}
            isSelected={ruleValues.includes(value)}
            onPress={() => toggleValue(value)}
          />
        ))}
        {hasSelection && checkRule(rule, subject.field) && (
          <Chip
            icon="x"
            label={t('formBuilder.rule.removeDeletedAnswer')}
            onPress={() => toggleValue('')}
          />
        )}
      </ChipGroup>
    </FieldFrame>
  );
}

function LimitFields({
  subject: {field, quantity},
  rule,
  onChange,
}: Props): ReactElement {
  const {t, language} = useWording();
  const lengthUnit = quantity?.dimension === 1 ? quantity.unit : undefined;
  const unitLabel =
    field.type === 'number' || field.type === 'calculated'
      ? getUnitLabel(field, language)
      : undefined;
  const amountProps = {
    lengthUnit,
    suffix: lengthUnit
      ? t(`formBuilder.field.lengthSuffixes.${lengthUnit}`)
      : unitLabel,
  };
  const limit =
    'value' in rule && typeof rule.value === 'number' ? rule.value : null;

  function changeComparison(op: (typeof COMPARISONS)[number]): void {
    const value = rule.op === 'notBetween' ? rule.min : (limit ?? 0);
    if (op !== 'notBetween') {
      onChange({op, value});
    } else if (rule.op !== op) {
      onChange({op, min: value, max: value});
    }
  }

  return (
    <Row key={lengthUnit} align="flex-start" isWrapping>
      <View
        style={rule.op === 'notBetween' ? styles.fullWidth : styles.halfWidth}>
        <SelectField
          label={t('formBuilder.rule.comparison')}
          isLabelHidden
          options={COMPARISONS.map(value => ({
            value,
            label: t(`formBuilder.rule.comparisons.${value}`),
          }))}
          value={rule.op === 'oneOf' || getRuleValues(rule) ? null : rule.op}
          onChange={changeComparison}
        />
      </View>
      {'value' in rule && limit !== null && (
        <View style={styles.halfWidth}>
          <AmountField
            {...amountProps}
            label={t('formBuilder.rule.limit')}
            isLabelHidden
            initialValue={limit}
            onChange={value => onChange({...rule, value})}
          />
        </View>
      )}
      {rule.op === 'notBetween' &&
        (['min', 'max'] as const).map(bound => (
          <View key={bound} style={styles.halfWidth}>
            <AmountField
              {...amountProps}
              label={t(`formBuilder.rule.${bound}`)}
              initialValue={rule[bound]}
              onChange={value => onChange({...rule, [bound]: value})}
            />
          </View>
        ))}
    </Row>
  );
}

/** Offers the answers of a field that has a fixed set, and a comparison for any other. */
export function RuleEditor(props: Props): ReactElement {
  const values = listRuleValues(props.subject.field);
  return values ? (
    <ValueChips {...props} values={values} />
  ) : (
    <LimitFields {...props} />
  );
}

const styles = StyleSheet.create({
  fullWidth: {width: '100%'},
  halfWidth: {flexGrow: 1, flexBasis: 140},
});
