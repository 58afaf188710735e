import type {ReactElement} from 'react';
import {View} from 'react-native';
import {
  Banner,
  BottomSheet,
  Button,
  Icon,
  ListRow,
  SelectField,
  useDisclosure,
} from '../../../components/ui';
import {canHaveRule, createDefaultRule} from '../../../forms/editing/elements';
import {selectReferences} from '../../../redux/formEditor/selectors';
import {useAppSelector} from '../../../redux/hooks';
import {colors} from '../../../theme';
import type {Condition} from '../../../types';
import {describeCondition, describeError, useWording} from '../descriptions';
import {useRuleSubject} from '../editor/hooks';
import {buildFieldOption} from './fieldOption';
import {RuleEditor} from './RuleEditor';

interface Props {
  title: string;
  /** Describes the absence of a condition. */
  emptyText: string;
  condition: Condition | null | undefined;
  /** The number of fields that come before the condition. */
  position: number;
  onChange: (condition: Condition | null) => void;
}

function ConditionFields({condition, position, onChange}: Props): ReactElement {
  const wording = useWording();
  const {t} = wording;
  const {fields} = useAppSelector(selectReferences);
  const source = useRuleSubject(condition?.fieldId);
  // The nearest question comes first, as it is the most likely source.
  const candidates = [...fields.values()]
    .filter(
      location => location.position < position && canHaveRule(location.field),
    )
    .reverse();
  const isSourceValid = candidates.some(({field}) => field === source?.field);
  if (candidates.length === 0) {
    return (
      <Banner tone="blue" message={t('formBuilder.condition.noSources')} />
    );
  }

  function selectSource(fieldId: string): void {
    const field = fields.get(fieldId)?.field;
    if (field && fieldId !== condition?.fieldId) {
      onChange({fieldId, rule: createDefaultRule(field)});
    }
  }

  return (
    <>
      <SelectField
        label={t('formBuilder.condition.source')}
        options={candidates.map(location =>
          buildFieldOption(wording, location),
        )}
        value={condition?.fieldId}
        onChange={selectSource}
      />
      {condition && source && isSourceValid && (
        <>
          <RuleEditor
            key={condition.fieldId}
            subject={source}
            rule={condition.rule}
            onChange={rule => onChange({...condition, rule})}
          />
          <Banner
            tone="blue"
            icon="eye"
            message={describeCondition(wording, source, condition.rule)}
          />
        </>
      )}
    </>
  );
}

/** Reads a condition back as a sentence, and opens the sheet that edits it. */
export function ConditionRow(props: Props): ReactElement {
  const {title, emptyText, condition, position, onChange} = props;
  const wording = useWording();
  const {t} = wording;
  const sheet = useDisclosure();
  const source = useRuleSubject(condition?.fieldId);
  const code = useAppSelector(state =>
    selectReferences(state).checkCondition(condition, position),
  );
  const sentence = condition
    ? describeCondition(wording, source, condition.rule)
    : emptyText;

  function removeCondition(): void {
    onChange(null);
    sheet.close();
  }

  return (
    <View>
      <ListRow
        title={title}
        subtitle={code ? describeError(t, {code}) : sentence}
        right={code && <Icon name="circleAlert" color={colors.danger} />}
        onPress={sheet.open}
      />
      <BottomSheet
        isVisible={sheet.isVisible}
        onClose={sheet.close}
        title={title}
        footer={
          <>
            {condition && (
              <Button
                variant="dangerSecondary"
                label={t('common.remove')}
                onPress={removeCondition}
              />
            )}
            <Button
              isFlexible
              label={t('common.apply')}
              onPress={sheet.close}
            />
          </>
        }>
        <ConditionFields {...props} />
      </BottomSheet>
    </View>
  );
}
