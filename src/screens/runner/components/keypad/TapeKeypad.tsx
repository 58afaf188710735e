import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button, Column, IconButton, Row} from '../../../../components/ui';
import {isImperialUnit} from '../../../../forms/units';
import {colors, spacing} from '../../../../theme';
import type {LengthUnit} from '../../../../types';
import {useQuestionActions} from '../../hooks/useQuestionActions';
import type {Question} from '../../questions';
import {useRunnerActions} from '../../RunnerContext';
import type {TapeKey} from '../../tapeKeys';
import {DetailButtons} from '../questions/DetailButtons';
import {DigitKeys} from './DigitKeys';
import {FractionKeys} from './FractionKeys';

interface Props {
  question: Question;
  unit: LengthUnit;
  /** The length that the main key moves on to. With null it closes the keypad. */
  nextQuestion: Question | null;
}

export function TapeKeypad({
  question,
  unit,
  nextQuestion,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {setFocus, activeLengthRef} = useRunnerActions();
  const {openKeypad} = useQuestionActions();
  const [showsFractions, setShowsFractions] = useState(false);
  const [isMetricChosen, setIsMetricChosen] = useState<boolean | null>(null);
  const isMetric = isMetricChosen ?? !isImperialUnit(unit);

  function pressKey(key: TapeKey): void {
    setShowsFractions(false);
    // A bare number on the metric keys is not in the feet of its field, nor the reverse.
    const needsUnit = isMetric === isImperialUnit(unit);
    activeLengthRef.current?.pressKey(key, needsUnit);
  }

  function switchUnits(): void {
    setShowsFractions(false);
    setIsMetricChosen(!isMetric);
  }

  function finishLength(): void {
    if (activeLengthRef.current?.unreadResult) {
      setFocus({key: question.key, target: 'keypad', showsError: true});
    } else if (nextQuestion) {
      openKeypad(nextQuestion);
    } else {
      setFocus(null);
    }
  }

  return (
    <Column isFlexible role="toolbar" aria-label={t('runner.keypad.label')}>
      <Row justify="space-between" style={styles.tools}>
        <Button
          variant="text"
          icon="ruler"
          label={t(`runner.keypad.${isMetric ? 'imperial' : 'metric'}`)}
          onPress={switchUnits}
        />
        <Row gap="none">
          <DetailButtons question={question} />
          <IconButton
            variant="plain"
            icon="chevronDown"
            color={colors.textSecondary}
            label={t('runner.keypad.hide')}
            onPress={() => setFocus(null)}
          />
        </Row>
      </Row>
      {showsFractions ? (
        <FractionKeys
          onSelect={fraction => pressKey({kind: 'fraction', text: fraction})}
          onCancel={() => setShowsFractions(false)}
        />
      ) : (
        <DigitKeys
          isMetric={isMetric}
          action={{
            label: t(nextQuestion ? 'common.next' : 'common.done'),
            onPress: finishLength,
          }}
          onKeyPress={pressKey}
          onShowFractions={() => setShowsFractions(true)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  tools: {marginTop: -spacing.sm, marginBottom: -spacing.xs},
});
